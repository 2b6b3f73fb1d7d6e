from datetime import timedelta

import pytest
from sqlalchemy import update

from rosette.clock import get_now, get_today
from rosette.extensions import db
from rosette.market.models import SaleRecord
from rosette.notes.models import Note
from rosette.notes.tasks import refresh_stale_notes
from tests.api.support import EURO_TYPE_ID, OLD_DOLLAR_TYPE_ID, SALE

ERROR_TRAITS = {"star": False, "replacement": False, "error": "miscut"}


@pytest.fixture
def note(subscriber):
    return subscriber.seed_note(OLD_DOLLAR_TYPE_ID, grade="VF", year=1934, serial="B48213907A")


@pytest.fixture
def add_sale_records(app):
    def add_records(prices, **columns):
        defaults = {"catalog_type_id": OLD_DOLLAR_TYPE_ID, "is_replacement": False}
        with app.app_context():
            for index, price in enumerate(prices):
                values = (
                    defaults | {"sold_date": get_today() - timedelta(days=30 * index)} | columns
                )
                db.session.add(
                    SaleRecord(
                        id=str(index),
                        title="Twenty",
                        price_amount=price,
                        price_currency="USD",
                        source_name="Auction house",
                        **values,
                    )
                )
            db.session.execute(update(Note).values(catalog_version=None))
            db.session.commit()
        refresh_stale_notes()

    return add_records


def record_sale(user, note, amount):
    sale = SALE | {"price": {"amount": amount, "currency": "USD"}, "soldDate": str(get_today())}
    return user.post(f"/notes/{note['id']}/sales", json=sale).json


def get_range(note):
    return note["value"]["lowUsd"], note["value"]["highUsd"]


def test_note_at_face_has_its_exact_amount(user):
    value = user.seed_note(EURO_TYPE_ID, grade="F")["value"]

    assert (value["basis"], value["exact"]) == ("face", {"amount": 50, "currency": "EUR"})


def test_without_sales_there_are_no_listings_and_no_trend(note):
    assert (note["soldListings"], note["trend"]) == ([], None)


def test_own_value_outranks_sales(user, note, add_sale_records):
    add_sale_records([60, 70, 80])

    updated = user.update_note(note, ownValue={"amount": 500, "currency": "USD"}).json

    assert (updated["value"]["basis"], get_range(updated)) == ("owner", (500, 500))


def test_removing_the_own_value_restores_the_estimate(user, note):
    user.update_note(note, ownValue={"amount": 500, "currency": "USD"})

    assert user.update_note(note, ownValue=None).json["value"] == note["value"]


def test_enough_sales_set_the_range_and_the_album_total(user, note, add_sale_records):
    add_sale_records([60, 70, 80])

    updated = user.get_note(note)

    assert (updated["value"]["basis"], get_range(updated)) == ("sales", (65, 75))
    assert user.get("/album").json["totalValueUsd"] == 70


def test_too_few_sales_are_listed_but_leave_the_estimate(user, note, add_sale_records):
    add_sale_records([60, 70])

    updated = user.get_note(note)

    assert (len(updated["soldListings"]), updated["value"]) == (2, note["value"])


def test_sales_never_take_a_redeemable_note_below_face(user, note, add_sale_records):
    add_sale_records([10, 11, 12])

    assert get_range(user.get_note(note)) == (20, 20)


def test_sales_do_not_narrow_the_range_of_a_likely_match(user, add_sale_records):
    note = user.seed_note(OLD_DOLLAR_TYPE_ID, matchLevel="likely")

    add_sale_records([900, 900, 900])

    assert get_range(user.get_note(note)) == (note["value"]["lowUsd"], 900)


def test_rising_sales_give_an_upward_trend(user, note, add_sale_records):
    add_sale_records([90, 85, 80, 60, 55, 50])

    assert user.get_note(note)["trend"] == "up"


@pytest.mark.parametrize(
    "columns",
    [
        {"catalog_type_id": EURO_TYPE_ID},
        {"year": 1950},
        {"grade": "UNC"},
        {"is_replacement": True},
        {"sold_date": get_today() - timedelta(days=800)},
    ],
    ids=lambda columns: next(iter(columns)),
)
def test_dissimilar_sale_is_not_listed(user, note, add_sale_records, columns):
    add_sale_records([60], **columns)

    assert user.get_note(note)["soldListings"] == []


def test_sale_in_an_adjacent_grade_is_listed(user, note, add_sale_records):
    add_sale_records([60], grade="XF", year=1934)

    assert len(user.get_note(note)["soldListings"]) == 1


def test_error_note_does_not_take_the_sales_of_ordinary_notes(user, note, add_sale_records):
    add_sale_records([60])

    assert user.update_note(note, corrections={"traits": ERROR_TRAITS}).json["soldListings"] == []


def test_replica_does_not_take_the_sales_of_the_real_note(
    subscriber, analyzer, scan_note, add_sale_records
):
    add_sale_records([60, 70, 80])
    analyzer.type_id, analyzer.printed_text = OLD_DOLLAR_TYPE_ID, ["FOR MOTION PICTURE USE ONLY"]

    note = scan_note()

    assert (note["category"], note["soldListings"], note["value"]) == ("replica", [], None)


def test_value_returns_to_the_estimate_when_sales_grow_old(
    app, note, add_sale_records, time_machine
):
    add_sale_records([60, 70, 80])
    time_machine.move_to(get_now() + timedelta(days=800))

    refresh_stale_notes()

    with app.app_context():
        assert db.session.get(Note, note["id"]).value_basis == note["value"]["basis"]


def test_own_sales_value_that_note_only(user, note):
    second_note = user.seed_note(OLD_DOLLAR_TYPE_ID)

    for amount in (60, 70, 80):
        record_sale(user, note, amount)

    assert get_range(user.get_note(note)) == (65, 75)
    assert user.get_note(second_note) == second_note


def test_removing_an_own_sale_updates_the_value(user, note):
    for amount in (60, 70, 80):
        sale_id = record_sale(user, note, amount)["soldListings"][0]["id"]

    assert user.delete(f"/notes/{note['id']}/sales/{sale_id}").json["value"] == note["value"]


def test_own_sale_links_only_to_the_web(user, note):
    response = user.post(f"/notes/{note['id']}/sales", json=SALE | {"url": "javascript:alert(1)"})

    assert list(response.json["fieldErrors"]) == ["url"]


def test_notes_are_refreshed_after_a_catalog_change(app, user, note, run_command):
    with app.app_context():
        db.session.execute(update(Note).values(catalog_version="earlier", denomination="Twenty"))
        db.session.commit()

    run_command("notes", "refresh")

    assert user.get("/notes").json["items"][0]["denomination"] == "20 Dollars"


def test_inconsistent_note_does_not_stop_the_refresh(app, user, note):
    user.seed_note()
    first_id, last_id = sorted(item["id"] for item in user.get("/notes").json["items"])
    with app.app_context():
        db.session.execute(update(Note).values(catalog_version="earlier"))
        db.session.execute(update(Note).filter_by(id=first_id).values(findings_json={"sides": 1}))
        db.session.commit()

    refresh_stale_notes()

    with app.app_context():
        assert db.session.get(Note, last_id).catalog_version != "earlier"
