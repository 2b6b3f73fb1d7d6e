from datetime import timedelta

import pytest

from rosette.clock import get_now, get_today
from rosette.market.rates import FeedError, load_snapshot
from rosette.notes.tasks import refresh_exchange_rates
from tests.api.support import EURO_TYPE_ID

FEED = """<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
    xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <Cube><Cube time="{date}">
    <Cube currency="USD" rate="{usd_per_euro}"/><Cube currency="JPY" rate="200"/>
  </Cube></Cube>
</gesmes:Envelope>"""


@pytest.fixture
def fetch_feed(tmp_path, set_config, run_tasks):
    path = tmp_path / "feed.xml"
    set_config(FX_FEED_URL=path.as_uri())

    def write_and_fetch(usd_per_euro, date=None, template=FEED):
        path.write_text(template.format(date=date or get_today(), usd_per_euro=usd_per_euro))
        refresh_exchange_rates()
        run_tasks()

    return write_and_fetch


@pytest.fixture
def fetch_scaled_rate(fetch_feed):
    """Fetch a feed in which one currency has `ratio` times its shipped rate."""

    def scale_and_fetch(currency, ratio):
        rate = ratio * load_snapshot()[currency].per_usd
        template = FEED.replace('"JPY" rate="200"', f'"{currency}" rate="{rate}"')
        fetch_feed(usd_per_euro=1, template=template)

    return scale_and_fetch


def get_rate(user, currency):
    return next(rate for rate in user.get("/fx").json["rates"] if rate["currency"] == currency)


@pytest.mark.parametrize(("currency", "minor_units"), [("USD", 2), ("JPY", 0), ("KWD", 3)])
def test_rate_has_the_minor_units_of_its_currency(user, currency, minor_units):
    assert get_rate(user, currency)["minorUnits"] == minor_units


def test_feed_is_converted_from_euros_to_dollars(user, fetch_feed):
    fetch_feed(usd_per_euro=2)

    assert [get_rate(user, code)["perUsd"] for code in ("USD", "EUR", "JPY")] == [1, 0.5, 100]


def test_rate_that_the_feed_omits_keeps_its_own_date(user, fetch_feed):
    fetch_feed(usd_per_euro=2)

    assert get_rate(user, "JPY")["asOf"] == get_today().isoformat()
    assert get_rate(user, "PEN")["asOf"] == load_snapshot()["PEN"].as_of.isoformat()


@pytest.mark.parametrize(("hour_count", "expected_rate"), [(23, 0.5), (25, 0.25)])
def test_rates_are_refreshed_after_24_hours(
    user, fetch_feed, time_machine, hour_count, expected_rate
):
    fetch_feed(usd_per_euro=2)
    time_machine.move_to(get_now() + timedelta(hours=hour_count))

    fetch_feed(usd_per_euro=4)

    assert get_rate(user, "EUR")["perUsd"] == expected_rate


def test_feed_older_than_the_snapshot_is_ignored(user, fetch_feed):
    fetch_feed(usd_per_euro=2, date="2001-01-01")

    assert get_rate(user, "EUR")["perUsd"] == load_snapshot()["EUR"].per_usd


def test_feed_that_goes_back_in_time_is_ignored(user, fetch_feed, time_machine):
    yesterday = get_today() - timedelta(days=1)
    fetch_feed(usd_per_euro=2)
    time_machine.move_to(get_now() + timedelta(hours=25))

    fetch_feed(usd_per_euro=4, date=yesterday)

    assert get_rate(user, "EUR")["perUsd"] == 0.5


@pytest.mark.parametrize("ratio", [1 / 100, 1 / 10, 100])
def test_implausible_jump_keeps_the_current_rate(user, fetch_scaled_rate, ratio):
    fetch_scaled_rate("SYP", ratio)

    assert get_rate(user, "SYP")["perUsd"] == load_snapshot()["SYP"].per_usd


def test_implausible_jump_is_logged_with_its_currency(fetch_scaled_rate, caplog):
    fetch_scaled_rate("SYP", 1 / 100)

    assert [record.currency for record in caplog.records if record.levelname == "ERROR"] == ["SYP"]


def test_implausible_jump_does_not_block_the_other_rates(user, fetch_scaled_rate):
    fetch_scaled_rate("SYP", 1 / 100)

    assert get_rate(user, "EUR")["perUsd"] == 1


def test_steep_devaluation_is_accepted(user, fetch_scaled_rate):
    fetch_scaled_rate("SYP", 10)

    assert get_rate(user, "SYP")["perUsd"] == 10 * load_snapshot()["SYP"].per_usd


@pytest.mark.parametrize(
    "options",
    [{"usd_per_euro": 0}, {"usd_per_euro": "nan"}, {"usd_per_euro": 2, "template": "<html>"}],
)
def test_bad_feed_is_reported(fetch_feed, options):
    with pytest.raises(FeedError, match="FX_FEED_URL"):
        fetch_feed(**options)


def test_note_held_at_face_is_revalued(user, fetch_feed):
    user.seed_note(EURO_TYPE_ID, grade="F")

    fetch_feed(usd_per_euro=2)

    assert user.get("/album").json["totalValueUsd"] == 100


def test_price_paid_keeps_its_currency_and_is_revalued(user, fetch_feed):
    price = {"amount": 10, "currency": "EUR"}
    note = user.update_note(user.seed_note(), pricePaid=price).json

    fetch_feed(usd_per_euro=2)

    assert user.get_note(note)["pricePaid"] == price
    assert user.get("/album/insights").json["purchases"]["paidUsd"] == 20
