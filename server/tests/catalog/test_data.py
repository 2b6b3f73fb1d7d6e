from rosette.catalog import get_catalog
from rosette.catalog.validation import find_violations


def test_shipped_catalog_has_no_violations():
    assert find_violations(get_catalog()) == []
