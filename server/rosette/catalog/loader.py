"""Reads the YAML files and resolves inheritance and references."""

import hashlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import TypeVar

import msgspec
from msgspec.structs import replace

from rosette.catalog.entries import (
    Face,
    FeatureDefinition,
    FeatureUse,
    InheritedFields,
    IssuerEntry,
    Material,
    Printer,
    SeriesEntry,
    TypeEntry,
    Variety,
)
from rosette.catalog.labels import format_denomination
from rosette.catalog.models import Catalog, NoteType, SecurityFeature

DATA_DIRECTORY = Path(__file__).parent / "data"
T = TypeVar("T")


class CatalogError(ValueError):
    """A data file violates the schema or has a dangling reference."""


@dataclass(frozen=True)
class SharedEntries:
    features: dict[str, FeatureDefinition]
    materials: dict[str, Material]
    printers: dict[str, Printer]


@cache
def get_catalog() -> Catalog:
    return load_catalog(list_issuer_files())


def list_issuer_files() -> list[Path]:
    return sorted(DATA_DIRECTORY.glob("[!_]*/*.yaml"))


def load_catalog(issuer_paths: Iterable[Path]) -> Catalog:
    shared = _load_shared_entries()
    issuers: dict[str, IssuerEntry] = {}
    types: dict[str, NoteType] = {}
    for path in issuer_paths:
        issuer = _decode_file(path, IssuerEntry)
        _add_unique(issuers, issuer.id, issuer)
        for series in issuer.series:
            for entry in series.types:
                try:
                    _add_unique(types, entry.id, _resolve_type(issuer, series, entry, shared))
                except CatalogError as error:
                    raise CatalogError(f"{path}: type {entry.id}: {error}") from error
    content = msgspec.json.encode([issuers, shared])
    return Catalog(issuers, types, version=hashlib.sha256(content).hexdigest()[:16])


def _load_shared_entries() -> SharedEntries:
    directory = DATA_DIRECTORY / "_shared"
    printer_paths = sorted((directory / "printers").glob("*.yaml"))
    return SharedEntries(
        features=_decode_file(directory / "features.yaml", dict[str, FeatureDefinition]),
        materials=_decode_file(directory / "materials.yaml", dict[str, Material]),
        printers={path.stem: _decode_file(path, Printer) for path in printer_paths},
    )


def _decode_file(path: Path, schema: type[T]) -> T:
    try:
        return msgspec.yaml.decode(path.read_bytes(), type=schema)
    except msgspec.DecodeError as error:
        raise CatalogError(f"{path}: {error}") from error


def _add_unique(entries: dict[str, T], entry_id: str, entry: T) -> None:
    if entry_id in entries:
        raise CatalogError(f"id {entry_id!r} is used twice")
    entries[entry_id] = entry


def _get_reference(entries: Mapping[str, T], key: str, field_name: str) -> T:
    if key not in entries:
        raise CatalogError(f"{field_name} {key!r} is not defined")
    return entries[key]


def _resolve_type(
    issuer: IssuerEntry, series: SeriesEntry, own_entry: TypeEntry, shared: SharedEntries
) -> NoteType:
    entry = _inherit_fields(series, own_entry)
    if entry.years is None:
        raise CatalogError("years is set on neither the type nor its series")
    currency_key = entry.currency or next(iter(issuer.currencies))
    currency = _get_reference(issuer.currencies, currency_key, "currency")
    printer, material = entry.printer, entry.material
    front = _merge_faces(series.front, own_entry.front)
    back = _merge_faces(series.back, own_entry.back)
    feature_uses = {use.id: use for use in (*series.features, *own_entry.features)}
    return NoteType(
        id=entry.id,
        issuer=issuer,
        series=series,
        currency=currency,
        face_value=entry.value,
        numeral=entry.numeral or f"{entry.value:.15g}",
        label=entry.label or format_denomination(entry.value, currency),
        words=entry.words,
        years=entry.years,
        calendar=entry.calendar,
        printer=_get_reference(shared.printers, printer, "printer") if printer else None,
        material=_get_reference(shared.materials, material, "material") if material else None,
        size_mm=(max(entry.size), min(entry.size)) if entry.size else None,
        tender=entry.tender,
        serial=entry.serial,
        front=front,
        back=replace(back, colors=back.colors or front.colors),
        features=tuple(_resolve_feature(use, shared) for use in feature_uses.values()),
        pick_number=entry.pick,
        varieties=tuple(_resolve_variety(entry, item) for item in entry.varieties or [Variety()]),
        history=f"{series.history.strip()}\n\n{entry.history.strip()}",
        is_commemorative=bool(entry.commemorative),
        is_military=issuer.military or bool(entry.military),
        is_replica=bool(entry.replica),
    )


def _inherit_fields(series: SeriesEntry, entry: TypeEntry) -> TypeEntry:
    unset_names = (
        name for name in InheritedFields.__struct_fields__ if getattr(entry, name) is None
    )
    return replace(entry, **{name: getattr(series, name) for name in unset_names})


def _merge_faces(inherited: Face, own: Face) -> Face:
    return Face(
        subject=own.subject or inherited.subject,
        text=inherited.text + own.text,
        numerals=own.numerals or inherited.numerals,
        words_at=own.words_at or inherited.words_at,
        name_at=own.name_at or inherited.name_at,
        colors=own.colors or inherited.colors,
        is_vertical=inherited.is_vertical if own.is_vertical is None else own.is_vertical,
    )


def _resolve_feature(use: FeatureUse, shared: SharedEntries) -> SecurityFeature:
    definition = _get_reference(shared.features, use.id, "feature")
    return SecurityFeature(
        id=use.id,
        name=use.name or definition.name,
        description=definition.description,
        method=definition.method,
        check=use.check or definition.check,
        is_key=definition.is_key,
        side=use.side,
        position=use.at,
    )


def _resolve_variety(entry: TypeEntry, variety: Variety) -> Variety:
    return replace(
        variety,
        pick=variety.pick or entry.pick,
        signatures=variety.signatures or entry.signatures,
        rarity=variety.rarity or entry.rarity,
        estimates=variety.estimates or entry.estimates or {},
    )
