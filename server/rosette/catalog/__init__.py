"""Everything that Rosette knows about banknotes."""

from rosette.catalog.loader import get_catalog
from rosette.catalog.models import Catalog, NoteType

__all__ = ["Catalog", "NoteType", "get_catalog"]
