"""A value range from the catalog's estimates, the grade and the traits. See docs/assessment.md."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date

from rosette.analysis.assessment.grading import GRADES
from rosette.analysis.assessment.identity import Identity, select_most_common
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import FancySerial, GradeRange, Traits, Value, ValueBasis
from rosette.catalog.entries import Grade, Rarity, Tender, Variety
from rosette.catalog.models import NoteType

ESTIMATE_DATE = date(2027, 1, 10)
"""When the catalog's estimates were last revised."""

UNGRADED_RANGE = (Grade.FINE, Grade.EXTREMELY_FINE)
UNWORN_GRADES = {Grade.ABOUT_UNCIRCULATED, Grade.UNCIRCULATED}
LOWER_GRADE_FACTOR = 0.65
HIGHER_GRADE_FACTOR = 1.3
MARKET_SPREAD = 1.5
"""Prices for one note in one grade commonly differ from the estimate by this factor."""

MIN_UPWARD_SPREAD_USD = 1.5
"""Cheap notes sell singly for a dollar or two, however little they cost in bulk."""

MAX_ALTERNATIVE_FACTOR = 3
"""How far an unconfirmed alternative may lift the top of the best match's range."""

MAX_ORDINARY_PREMIUM_USD = 20
"""A commemorative whose premium exceeds both this and its face value is not ordinary."""

MIN_REPLACEMENT_PREMIUM_USD = 3
FANCY_PREMIUMS_USD = {
    FancySerial.SOLID: 400,
    FancySerial.LADDER: 400,
    FancySerial.LOW: 100,
    FancySerial.RADAR: 20,
    FancySerial.BINARY: 20,
    FancySerial.REPEATER: 15,
}
NON_US_FANCY_FACTOR = 0.2


@dataclass(frozen=True)
class PriceRange:
    """All in USD. `face` is null for a note that cannot be redeemed."""

    low: float
    high: float
    face: float | None


def estimate_value(
    identity: Identity,
    grade: GradeRange | None,
    traits: Traits,
    fancy_serials: Sequence[FancySerial],
    units_per_usd: Mapping[str, float],
) -> Value | None:
    """Return None where the type has neither estimates nor a redeemable face value."""
    note_type = identity.note_type
    if note_type is None:
        return None
    grades = (grade.low, grade.high) if grade else UNGRADED_RANGE
    base_range = _price_type(note_type, identity.varieties, grades, units_per_usd)
    if base_range is None:
        return None
    full_range = _merge_ranges([base_range, *_price_alternatives(identity, grades, units_per_usd)])
    max_high = MAX_ALTERNATIVE_FACTOR * base_range.high
    prices = replace(full_range, high=min(full_range.high, max_high))
    is_replacement = traits.replacement or traits.star
    replacement_premium = _get_replacement_premium(base_range) if is_replacement else 0
    fancy_premium = _get_fancy_premium(fancy_serials, identity.country_code)
    high = prices.high + replacement_premium + fancy_premium
    is_face = high == prices.low == prices.face
    remarks = {
        "The range allows for the other possible matches.": prices != base_range,
        "One of them would be worth more, so confirm the design.": prices != full_range,
        "Scarcer varieties of this design exist, so check its date and series.": (
            len(select_most_common(identity.varieties)) < len(identity.varieties)
        ),
        "The top of the range allows for a replacement note.": replacement_premium > 0,
        "The top of the range allows for the fancy serial number.": fancy_premium > 0,
        "A printing error adds value only once an expert confirms it.": traits.error is not None,
    }
    sentences = [_explain_basis(note_type, prices, is_face, is_graded=grade is not None)]
    sentences += [remark for remark, applies in remarks.items() if applies]
    return Value(
        low_usd=prices.low,
        high_usd=high,
        basis=ValueBasis.FACE if is_face else ValueBasis.ESTIMATE,
        explanation=" ".join(sentences),
        face_usd=prices.face,
        estimated_on=None if is_face else ESTIMATE_DATE,
    )


def interpolate_price(estimates: Mapping[Grade, float], grade: Grade) -> float:
    """Interpolate geometrically between listed grades, and by fixed factors beyond them."""
    prices = {GRADES.index(listed): price for listed, price in estimates.items()}
    index = GRADES.index(grade)
    lower_index = max((listed for listed in prices if listed <= index), default=None)
    upper_index = min((listed for listed in prices if listed > index), default=None)
    if lower_index is None:
        return prices[min(prices)] * LOWER_GRADE_FACTOR ** (min(prices) - index)
    if upper_index is None:
        return prices[lower_index] * HIGHER_GRADE_FACTOR ** (index - lower_index)
    share = (index - lower_index) / (upper_index - lower_index)
    return float(prices[lower_index] ** (1 - share) * prices[upper_index] ** share)


def _price_alternatives(
    identity: Identity, grades: tuple[Grade, Grade], units_per_usd: Mapping[str, float]
) -> list[PriceRange]:
    if identity.match_level is not MatchLevel.LIKELY:
        return []
    ranges = (
        _price_type(alternative, alternative.varieties, grades, units_per_usd)
        for alternative in identity.alternatives
        if any(variety.rarity in (None, Rarity.COMMON) for variety in alternative.varieties)
    )
    return [prices for prices in ranges if prices]


def _price_type(
    note_type: NoteType,
    varieties: Sequence[Variety],
    grades: tuple[Grade, Grade],
    units_per_usd: Mapping[str, float],
) -> PriceRange | None:
    face = _get_face_usd(note_type, units_per_usd)
    ranges = []
    for variety in select_most_common(varieties):
        low, high = (_get_collector_price(variety, grade, face) for grade in grades)
        if face and _is_ordinary_circulating_note(note_type, variety, grades, face):
            ranges.append(PriceRange(low=face, high=face, face=face))
        elif high or face:
            ranges.append(
                PriceRange(
                    low=max(_round_price(low / MARKET_SPREAD), face or 0),
                    high=max(_round_price(_add_spread(high, face)), face or 0),
                    face=face,
                )
            )
    return _merge_ranges(ranges) if ranges else None


def _get_face_usd(note_type: NoteType, units_per_usd: Mapping[str, float]) -> float | None:
    """Return what a bank pays for the note, or None if it is withdrawn or no rate is known."""
    if note_type.tender not in (Tender.CURRENT, Tender.EXCHANGEABLE):
        return None
    successor = note_type.currency.successor
    code = successor.code if successor else note_type.currency.code
    rate = 1 if code == "USD" else units_per_usd.get(code or "")
    return note_type.face_value / (successor.units if successor else 1) / rate if rate else None


def _is_ordinary_circulating_note(
    note_type: NoteType, variety: Variety, grades: tuple[Grade, Grade], face: float
) -> bool:
    """Whether the note is current, has a premium only when unworn, and may well be worn."""
    low, high = grades
    may_be_worn = (
        GRADES.index(low) < GRADES.index(Grade.EXTREMELY_FINE) or high not in UNWORN_GRADES
    )
    is_current = note_type.tender is Tender.CURRENT
    has_large_premium = note_type.is_commemorative and any(
        price > face + max(face, MAX_ORDINARY_PREMIUM_USD) for price in variety.estimates.values()
    )
    has_worn_premium = not variety.estimates.keys() <= UNWORN_GRADES
    return is_current and may_be_worn and not has_worn_premium and not has_large_premium


def _get_collector_price(variety: Variety, grade: Grade, face: float | None) -> float:
    """Return 0 where collectors pay no premium over `face`."""
    if not variety.estimates:
        return 0
    price = interpolate_price(variety.estimates, grade)
    return price if price > (face or 0) else 0


def _add_spread(price: float, face: float | None) -> float:
    """Only the premium over `face` is uncertain; a `price` of 0 stands for no premium."""
    if not price:
        return 0
    return price + max((MARKET_SPREAD - 1) * (price - (face or 0)), MIN_UPWARD_SPREAD_USD)


def _round_price(price: float) -> float:
    """Keep two significant digits below 100 and three above, to avoid false precision."""
    return float(f"{price:.2g}" if price < 100 else f"{price:.3g}")


def _merge_ranges(ranges: Sequence[PriceRange]) -> PriceRange:
    return PriceRange(
        low=min(prices.low for prices in ranges),
        high=max(prices.high for prices in ranges),
        face=min(prices.face or 0 for prices in ranges) or None,
    )


def _get_replacement_premium(prices: PriceRange) -> float:
    return max(_round_price(prices.high - (prices.face or 0)), MIN_REPLACEMENT_PREMIUM_USD)


def _get_fancy_premium(fancy_serials: Sequence[FancySerial], country_code: str | None) -> float:
    premium = max((FANCY_PREMIUMS_USD[pattern] for pattern in fancy_serials), default=0)
    return premium if country_code == "US" else premium * NON_US_FANCY_FACTOR


def _explain_basis(note_type: NoteType, prices: PriceRange, is_face: bool, is_graded: bool) -> str:
    condition = "in this condition" if is_graded else "in average circulated condition"
    if is_face and note_type.tender is Tender.CURRENT:
        return (
            "An ordinary note from circulation is worth its face value. Collectors pay more only "
            "for flawless examples."
        )
    if is_face:
        return f"A note like this {condition} is worth what the bank exchanges it for."
    if prices.low == prices.face:
        return "Worth at least its face value. Collectors pay more only for the better examples."
    return f"Rosette's estimate of what collectors pay for this note {condition}."
