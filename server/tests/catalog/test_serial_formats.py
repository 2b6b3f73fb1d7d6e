import pytest

from rosette.catalog.checksums import has_valid_checksum
from rosette.catalog.masks import parse_mask


@pytest.mark.parametrize(
    ("mask", "serial"),
    [("[A-L] #### @", "B1234Z"), ("[A-L] #### [A-Z*]", "B1234*"), ("[А-Я][А-Я] ##", "ЖБ12")],
)
def test_mask_accepts_a_serial_of_its_shape(mask, serial):
    assert parse_mask(mask).matches(serial)


@pytest.mark.parametrize("serial", ["M1234Z", "B123Z", "B12345Z", "B12O4Z"])
def test_mask_rejects_another_shape(serial):
    assert not parse_mask("[A-L] #### @").matches(serial)


def test_mask_groups_a_serial_for_display():
    assert parse_mask("@@ #### @").format_serial("AB1234C") == "AB 1234 C"


@pytest.mark.parametrize(
    ("serial", "is_valid"),
    [("X00000000002", True), ("X00000000003", False), ("EA0000000001", True)],
)
def test_euro_checksum(serial, is_valid):
    assert has_valid_checksum("euro", serial) is is_valid
