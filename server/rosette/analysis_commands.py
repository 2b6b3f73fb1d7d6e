"""`flask identify-images`: the analysis alone, with no database, queue or secret."""

import json
import time
from pathlib import Path

import click
from PIL import Image

from rosette.analysis.decoding import decode_pixels
from rosette.analysis.findings import AnalysisFailedError, FailureCode
from rosette.analysis.images import Photo
from rosette.analysis.summary import summarize_failure, summarize_findings
from rosette.catalog import get_catalog
from rosette.market.rates import load_snapshot


def get_snapshot_rates() -> dict[str, float]:
    return {code: rate.per_usd for code, rate in load_snapshot().items()}


@click.command("identify-images")
@click.argument(
    "image_paths",
    metavar="IMAGE...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, dir_okay=False),
)
def identify_images(image_paths: tuple[str, ...]) -> None:
    """Analyze each image alone and print one JSON line for it."""
    # Every API process imports this module, and none of them needs the OCR libraries.
    from rosette.analysis.pipeline import Analyzer  # noqa: PLC0415

    catalog = get_catalog()
    analyzer = Analyzer(catalog)
    units_per_usd = get_snapshot_rates()
    for image_path in image_paths:
        start_time = time.perf_counter()
        try:
            photo = Photo(decode_pixels(Path(image_path).read_bytes()))
            summary = summarize_findings(analyzer.analyze([photo]).findings, catalog, units_per_usd)
        except AnalysisFailedError as error:
            summary = summarize_failure(error.code)
        except (OSError, Image.DecompressionBombError) as error:
            click.echo(f"{image_path} cannot be decoded as an image: {error}", err=True)
            summary = summarize_failure(FailureCode.UNREADABLE_PHOTO)
        elapsed_ms = round((time.perf_counter() - start_time) * 1000)
        click.echo(json.dumps({"imagePath": image_path, **summary, "elapsedMs": elapsed_ms}))
