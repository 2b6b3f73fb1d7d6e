import pytest
from sqlalchemy import event

from rosette.extensions import db
from tests.api.support import EURO_TYPE_ID, OLD_DOLLAR_TYPE_ID, SERIAL


@pytest.fixture
def note_ids(user):
    """Three notes, oldest first, whose midpoints total 450."""
    seeds = {
        "dollar": {"serial": SERIAL, "year": 2017, "valueLowUsd": 100, "valueHighUsd": 200},
        "old": {"type_id": OLD_DOLLAR_TYPE_ID, "serial": "B11111122A", "valueLowUsd": 250},
        "euro": {"type_id": EURO_TYPE_ID, "year": 2019, "valueLowUsd": 40, "valueHighUsd": 60},
    }
    return {name: user.seed_note(**seed)["id"] for name, seed in seeds.items()}


@pytest.fixture
def list_names(user, note_ids):
    names = {note_id: name for name, note_id in note_ids.items()}
    return lambda **query: [
        names.get(note["id"]) for note in user.get("/notes", query_string=query).json["items"]
    ]


def get_totals(user):
    album = user.get("/album").json
    return album["noteCount"], album["countryCount"], album["totalValueUsd"]


def count_queries(app, send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    send_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_new_album_has_zero_totals_and_seven_categories(user):
    assert get_totals(user) == (0, 0, 0)
    assert [group["noteCount"] for group in user.get("/album").json["categories"]] == [0] * 7


def test_totals_add_up_midpoints_and_distinct_countries(user, note_ids):
    assert get_totals(user) == (3, 2, 450)


def test_deleting_a_note_lowers_the_totals(user, note_ids):
    user.delete(f"/notes/{note_ids['dollar']}")

    assert get_totals(user) == (2, 2, 300)


def test_note_without_a_value_counts_but_adds_nothing(user, note_ids):
    user.seed_note(matchLevel="partial")

    assert get_totals(user) == (4, 2, 450)


def test_category_counts_follow_a_manual_change(user, note_ids):
    user.update_note({"id": note_ids["old"]}, category="military")

    counts = {
        group["category"]: group["noteCount"] for group in user.get("/album").json["categories"]
    }

    assert (counts["us"], counts["world"], counts["military"]) == (1, 1, 1)


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("newest", ["euro", "old", "dollar"]),
        ("oldest", ["dollar", "old", "euro"]),
        ("highest_value", ["old", "dollar", "euro"]),
        ("lowest_value", ["euro", "dollar", "old"]),
        ("country", ["euro", "old", "dollar"]),
    ],
)
def test_sort_orders_the_notes(list_names, sort, expected_names):
    assert list_names(sort=sort) == expected_names


@pytest.mark.parametrize("sort", ["highest_value", "lowest_value"])
def test_note_without_a_value_sorts_last(user, list_names, sort):
    user.seed_note(matchLevel="partial")

    assert list_names(sort=sort)[-1] is None


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"category": "world"}, ["euro"]),
        ({"country": "United States"}, ["old", "dollar"]),
        ({"yearFrom": 2010, "yearTo": 2018}, ["dollar"]),
        ({"search": "united 20 dollars"}, ["old", "dollar"]),
        ({"search": "20"}, ["old", "dollar"]),
        ({"search": "2019"}, ["euro"]),
        ({"search": "qg 6048"}, ["dollar"]),
        ({"search": "qg604"}, ["dollar"]),
        ({"search": SERIAL}, ["dollar"]),
        ({"search": "yen"}, []),
    ],
    ids=str,
)
def test_filter_selects_the_notes(list_names, query, expected_names):
    assert list_names(**query) == expected_names


def test_search_finds_the_text_of_the_user_without_accents(user, note_ids, list_names):
    user.update_note({"id": note_ids["euro"]}, userNotes="Gift from Zoë")

    assert list_names(search="ZOE") == ["euro"]


def test_page_has_the_totals_of_the_whole_filter(user, note_ids):
    page = user.get("/notes?category=us&pageSize=1").json

    assert (page["totalCount"], page["totalValueUsd"], page["nextPage"]) == (2, 400, 2)


def test_last_page_has_no_next_page(user, list_names):
    assert list_names(page=2, pageSize=2) == ["dollar"]
    assert user.get("/notes?page=2&pageSize=2").json["nextPage"] is None


def test_facets_follow_the_category(user, note_ids):
    facets = user.get("/album/facets?category=us").json

    assert [(item["countryCode"], item["noteCount"]) for item in facets["countries"]] == [("US", 2)]
    assert [item["decade"] for item in facets["decades"]] == [1930, 2010]


def test_insights_rank_the_most_valuable_notes(user, note_ids):
    most_valuable = user.get("/album/insights").json["mostValuable"]

    assert [note["id"] for note in most_valuable] == [
        note_ids[name] for name in ("old", "dollar", "euro")
    ]


def test_paid_and_estimated_cover_the_same_notes(user, note_ids):
    user.seed_note(valueLowUsd=30, pricePaidUsd=25)
    user.seed_note(matchLevel="partial", pricePaidUsd=99)

    purchases = user.get("/album/insights").json["purchases"]

    assert purchases == {"noteCount": 1, "paidUsd": 25, "estimatedUsd": 30}


@pytest.mark.parametrize("url", ["/notes", "/album", "/album/insights", "/scans"])
def test_query_count_does_not_grow_with_the_album(app, user, url):
    def add_note_and_scan():
        user.seed_note()
        user.upload()

    add_note_and_scan()
    expected_count = count_queries(app, lambda: user.get(url))
    add_note_and_scan()
    add_note_and_scan()

    assert count_queries(app, lambda: user.get(url)) == expected_count
