import pytest
from sqlalchemy import select

from rosette.clock import get_today
from rosette.extensions import db
from rosette.market import sale_file, sales_import
from rosette.market.models import SaleRecord
from tests.api.support import OLD_DOLLAR_TYPE_ID

HEADER = "catalog_type_id,title,price,currency,sold_date,source_name"
ROW = f'{OLD_DOLLAR_TYPE_ID},"Twenty, Zürich sale",1250.5,EUR,2024-03-15,Müller Auktionen'
CLEAN_FILE = f"{HEADER}\n{ROW}\n"
EXPECTED_SALE = ("Twenty, Zürich sale", 1250.5, "EUR", "2024-03-15", "Müller Auktionen")


@pytest.fixture
def import_text(tmp_path, run_command):
    def write_and_import(text, *options, encoding="utf-8"):
        path = tmp_path / "sales.csv"
        path.write_bytes(text.encode(encoding))
        return run_command("sales", "import", path, *options)

    return write_and_import


@pytest.fixture
def list_sales(app):
    def read_sales():
        with app.app_context():
            return [
                (s.title, s.price_amount, s.price_currency, str(s.sold_date), s.source_name)
                for s in db.session.scalars(select(SaleRecord))
            ]

    return read_sales


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encoding_is_read(import_text, list_sales, encoding):
    import_text(CLEAN_FILE, encoding=encoding)

    assert list_sales() == [EXPECTED_SALE]


def test_utf8_is_detected_when_the_sample_ends_inside_a_character(
    import_text, list_sales, monkeypatch
):
    monkeypatch.setattr(sale_file, "ENCODING_SAMPLE_BYTE_COUNT", CLEAN_FILE.index("ü") + 1)

    import_text(CLEAN_FILE)

    assert list_sales() == [EXPECTED_SALE]


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_FILE.replace("\n", "\r\n"),
        CLEAN_FILE.replace("ü", "u\N{COMBINING DIAERESIS}"),
        f"Sales of March\n\n{HEADER}\n,,,,,\n{ROW}\n\n",
        f"{HEADER},Comment,\n{ROW},unsold at first,\n",
        (
            "Catalog Type ID;Title;Price;Currency;Sold Date;Source Name\n"
            f"{OLD_DOLLAR_TYPE_ID};Twenty, Zürich sale;1.250,50 €;eur;15.03.2024;Müller Auktionen"
        ),
        (
            "title\tcatalogTypeId\tprice\tcurrency\tsoldDate\tsourceName\n"
            f"Twenty, Zürich sale\t{OLD_DOLLAR_TYPE_ID}\t1,250.50\tEUR\t3/15/24\t Müller Auktionen "
        ),
    ],
    ids=["crlf", "decomposed accents", "title and empty rows", "extra columns", "european", "tabs"],
)
def test_spreadsheet_layout_is_read(import_text, list_sales, text):
    import_text(text)

    assert list_sales() == [EXPECTED_SALE]


def test_second_import_adds_nothing(import_text, list_sales):
    import_text(CLEAN_FILE)

    result = import_text(CLEAN_FILE)

    assert result.stdout == "Imported 0 sales; 1 were already recorded.\n"
    assert len(list_sales()) == 1


def test_each_bad_row_is_named(import_text):
    rows = [HEADER, ROW.replace("1250.5", "free"), ROW, ROW.replace(OLD_DOLLAR_TYPE_ID, "xx-1")]

    result = import_text("\n".join(rows))

    assert result.exit_code == 1
    assert result.stderr.splitlines()[:2] == [
        "Line 2: price 'free' is not a positive amount",
        "Line 4: catalog_type_id 'xx-1' is not in the catalog",
    ]


def test_late_bad_row_undoes_the_earlier_batches(import_text, list_sales, monkeypatch):
    monkeypatch.setattr(sales_import, "BATCH_SIZE", 1)

    import_text(CLEAN_FILE + ROW.replace("2024", "2999"))

    assert list_sales() == []


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("", "lacks the columns"),
        (CLEAN_FILE.replace("price", "cost"), "lacks the columns price"),
        (CLEAN_FILE.replace('"', ""), "has 7 cells"),
        (CLEAN_FILE.replace('sale"', "sale"), "unexpected end of data"),
        (CLEAN_FILE.replace("2024-03-15", "3/4/2024"), "--date-order"),
        (CLEAN_FILE.replace("1250.5", "1.250"), "--decimal-mark"),
        (CLEAN_FILE.replace("1250.5", "£12"), "is not in EUR"),
        (f"{HEADER},url\n{ROW},ftp://example.com/lot", "url"),
    ],
)
def test_unreadable_file_names_the_cause(import_text, text, expected_cause):
    result = import_text(text)

    assert result.exit_code == 1
    assert expected_cause in result.stderr


def test_options_settle_ambiguous_cells(import_text, list_sales):
    text = CLEAN_FILE.replace("2024-03-15", "3/4/2024").replace("1250.5", "1.250")

    import_text(text, "--date-order", "dmy", "--decimal-mark", ",")

    assert list_sales()[0][1:4] == (1250, "EUR", "2024-04-03")


def test_import_revalues_the_matching_notes(user, import_text, run_tasks):
    user.seed_note(OLD_DOLLAR_TYPE_ID, serial="B48213907A")
    rows = [f"{OLD_DOLLAR_TYPE_ID},Lot,{price},USD,{get_today()},Fair" for price in (60, 70, 80)]

    import_text("\n".join([HEADER, *rows]))
    run_tasks()

    assert user.get("/album").json["totalValueUsd"] == 70


def test_sales_of_one_source_are_removed(import_text, list_sales, run_command):
    import_text(CLEAN_FILE + ROW.replace("Müller Auktionen", "Fair"))

    run_command("sales", "remove", "Fair")

    assert list_sales() == [EXPECTED_SALE]
