"""Exchange rates: the snapshot that ships, overlaid with the operator's feed."""

import csv
import logging
import math
import xml.etree.ElementTree as ET
from collections.abc import Iterator, Mapping
from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from functools import cache
from pathlib import Path
from urllib.request import urlopen

from babel.numbers import get_currency_name, get_currency_precision, get_currency_symbol
from sqlalchemy import func, select

from rosette.clock import get_now
from rosette.extensions import db
from rosette.market.models import FxRate, Money

logger = logging.getLogger(__name__)

SNAPSHOT_PATH = Path(__file__).parent / "data" / "fx_usd.csv"
MAX_RATE_AGE = timedelta(hours=24)
FEED_TIMEOUT_SECONDS = 20
MAX_FEED_BYTE_COUNT = 2**20
DISPLAY_LOCALE = "en"
# Bounds of a new rate divided by the current one. A currency that drops zeros under the same
# code falls below them, and would multiply the value of its old notes. A devaluation raises the
# ratio, so the upper bound is wider.
MIN_RATE_RATIO = 1 / 5
MAX_RATE_RATIO = 50

UnitsPerUsd = Mapping[str, float]


class FeedError(ValueError):
    """The feed is not in the format of the ECB's daily reference rates."""


@dataclass(frozen=True)
class Rate:
    currency: str
    per_usd: float
    as_of: date

    @property
    def name(self) -> str:
        return get_currency_name(self.currency, locale=DISPLAY_LOCALE)

    @property
    def symbol(self) -> str:
        return get_currency_symbol(self.currency, locale=DISPLAY_LOCALE)

    @property
    def minor_units(self) -> int:
        return get_currency_precision(self.currency)


@cache
def load_snapshot() -> dict[str, Rate]:
    """Return the shipped rates, whose keys are all the currencies that the API accepts."""
    with SNAPSHOT_PATH.open(newline="", encoding="utf-8") as file:
        return {
            row["currency_code"]: Rate(
                row["currency_code"], float(row["units_per_usd"]), date.fromisoformat(row["date"])
            )
            for row in csv.DictReader(file)
        }


def list_rates() -> list[Rate]:
    """Return the newest rate of each currency."""
    rates = dict(load_snapshot())
    fetched_rows = db.session.execute(select(FxRate.currency, FxRate.per_usd, FxRate.as_of))
    for currency, per_usd, as_of in fetched_rows:
        if currency in rates and as_of >= rates[currency].as_of:
            rates[currency] = Rate(currency, per_usd, as_of)
    return list(rates.values())


def get_units_per_usd() -> UnitsPerUsd:
    return {rate.currency: rate.per_usd for rate in list_rates()}


def convert_to_usd(money: Money, units_per_usd: UnitsPerUsd) -> float:
    return money.amount / units_per_usd[money.currency]


def get_last_fetch_time() -> datetime | None:
    return db.session.scalar(select(func.max(FxRate.fetched_at)))


def refresh_rates(feed_url: str) -> None:
    """Fetch the feed if the stored rates are older than `MAX_RATE_AGE`. Omitted rates stay."""
    last_fetch_time = get_last_fetch_time()
    if last_fetch_time and get_now() - last_fetch_time < MAX_RATE_AGE:
        return
    with urlopen(feed_url, timeout=FEED_TIMEOUT_SECONDS) as response:  # noqa: S310 (operator's URL)
        rates = parse_feed(response.read(MAX_FEED_BYTE_COUNT))
    for rate in _select_acceptable_rates(rates):
        db.session.merge(FxRate(**asdict(rate), fetched_at=get_now()))
    db.session.commit()


def _select_acceptable_rates(feed_rates: list[Rate]) -> Iterator[Rate]:
    """Skip unknown currencies, rates older than the current ones, and implausible changes."""
    current_rates = {rate.currency: rate for rate in list_rates()}
    for rate in feed_rates:
        current_rate = current_rates.get(rate.currency)
        if current_rate is None or rate.as_of < current_rate.as_of:
            continue
        ratio = rate.per_usd / current_rate.per_usd
        if MIN_RATE_RATIO <= ratio <= MAX_RATE_RATIO:
            yield rate
        else:
            logger.error(
                "Implausible exchange rate refused",
                extra={"currency": rate.currency, "per_usd": rate.per_usd, "ratio": ratio},
            )


def parse_feed(document: bytes) -> list[Rate]:
    """Convert the ECB's units per euro to units per US dollar."""
    try:
        day = ET.fromstring(document).find(".//*[@time]")  # noqa: S314 (operator's feed)
        if day is None:
            raise ValueError("no element has a time attribute")
        as_of = date.fromisoformat(day.attrib["time"])
        per_euro = {cube.attrib["currency"]: float(cube.attrib["rate"]) for cube in day}
        if not all(0 < rate < math.inf for rate in per_euro.values()):
            raise ValueError("a rate is not a positive number")
        usd_per_euro = per_euro["USD"]
    except (ET.ParseError, KeyError, ValueError) as error:
        raise FeedError(f"FX_FEED_URL is not an ECB reference rate feed: {error!r}") from error
    per_euro["EUR"] = 1
    return [Rate(currency, rate / usd_per_euro, as_of) for currency, rate in per_euro.items()]
