import pytest

from rosette.catalog.loader import CatalogError, load_catalog
from rosette.catalog.validation import find_violations

ISSUER = """
id: xa-bank
name: Bank of Arcadia
country: Arcadia
country_code: XA
region: Europe
years: [1950, null]
printed_names: [BANK OF ARCADIA]
currencies:
  crown: {unit: Crown, plural: Crowns, printed: [CROWNS]}
history: The issuer's history.
series:
  - id: xa-1990
    name: Birds
    years: [1990, 2005]
    material: cotton
    size: [70, 150]
    history: The era.
    front: {text: [BANK OF ARCADIA], colors: [green]}
    features: [{id: watermark}, {id: microprint}]
    types:
      - {id: xa-1990-10, value: 10, history: The note., %s}
"""


@pytest.fixture
def load_with_fields(tmp_path):
    def load(type_fields=""):
        path = tmp_path / "bank.yaml"
        path.write_text(ISSUER % type_fields, encoding="utf-8")
        return load_catalog([path])

    return load


@pytest.fixture
def load_type(load_with_fields):
    return lambda type_fields="": load_with_fields(type_fields).types["xa-1990-10"]


def test_type_inherits_from_its_series(load_type):
    assert load_type().material.name == "Cotton paper"


def test_type_overrides_its_series(load_type):
    assert load_type("material: polymer").material.name == "Polymer"


def test_type_text_adds_to_the_series_text(load_type):
    assert load_type("front: {text: [HERON]}").front.text == ("BANK OF ARCADIA", "HERON")


def test_type_replaces_a_series_feature_with_the_same_id(load_type):
    features = load_type("features: [{id: watermark, name: Heron watermark}]").features

    assert [feature.name for feature in features] == ["Heron watermark", "Microprint"]


def test_size_is_long_edge_first(load_type):
    assert load_type().size_mm == (150, 70)


def test_variety_inherits_the_pick_number(load_type):
    assert load_type("pick: '12', varieties: [{year: 1992}]").varieties[0].pick == "12"


def test_unknown_key_is_rejected_with_the_file_name(load_type):
    with pytest.raises(CatalogError, match=r"bank\.yaml.*colour"):
        load_type("colour: red")


def test_undefined_printer_is_rejected(load_type):
    with pytest.raises(CatalogError, match="printer 'nobody' is not defined"):
        load_type("printer: nobody")


def test_version_changes_with_the_data(load_with_fields):
    assert load_with_fields().version != load_with_fields("pick: '12'").version


@pytest.mark.parametrize(
    ("type_fields", "expected_text"),
    [
        ("", "expected 80 to 150"),
        ("varieties: [{year: 2010}]", "variety year 2010 is outside"),
        ("estimates: {F: 10, UNC: 5}", "fall as the grade rises"),
        ("features: [{id: hologram, at: [0.5, 0.5]}]", "has `at` without `side`"),
    ],
)
def test_violation_is_named(load_with_fields, type_fields, expected_text):
    assert expected_text in "\n".join(find_violations(load_with_fields(type_fields)))
