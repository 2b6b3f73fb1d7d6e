"""Renders the data, trains the head, exports it and prints its held-out accuracy."""

import logging
from pathlib import Path

import click
import torch

from training.dataset import Shard, load_samples
from training.evaluation import evaluate_head
from training.head import export_head, train_head

SERVER_DIRECTORY = Path(__file__).parents[1]
HELD_OUT_SHARD_COUNT = 6
DIRECTORY_TYPE = click.Path(file_okay=False, path_type=Path)


@click.command(help=__doc__, context_settings={"show_default": True})
@click.option("--general-shards", default=96, help="Thousands of lines of generated text.")
@click.option("--catalog-shards", default=24, help="Thousands of lines of catalog inscriptions.")
@click.option("--epochs", default=8)
@click.option("--jobs", default=2, help="Processor cores to use.")
@click.option(
    "--cache-directory",
    type=DIRECTORY_TYPE,
    default=SERVER_DIRECTORY / "training" / ".cache",
    help="Holds the rendered shards. Empty it after a change to the catalog or the rendering.",
)
@click.option(
    "--output-directory",
    type=DIRECTORY_TYPE,
    default=SERVER_DIRECTORY / "rosette" / "analysis" / "models",
)
def run_training(
    general_shards: int,
    catalog_shards: int,
    epochs: int,
    jobs: int,
    cache_directory: Path,
    output_directory: Path,
) -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    shards = [Shard("general", index) for index in range(general_shards)]
    shards += [Shard("catalog", index) for index in range(catalog_shards)]
    held_out_shards = [Shard("held_out", index) for index in range(HELD_OUT_SHARD_COUNT)]
    samples = load_samples(shards, cache_directory, jobs)
    held_out_samples = load_samples(held_out_shards, cache_directory, jobs)

    torch.set_num_threads(jobs)
    symbols = sorted({symbol for sample in samples for symbol in sample.label})
    head = train_head(samples, symbols, epochs)

    output_directory.mkdir(parents=True, exist_ok=True)
    model_path = output_directory / "script_head.onnx"
    export_head(head, model_path)
    symbol_lines = "".join(f"{symbol}\n" for symbol in symbols)
    (output_directory / "script_head_symbols.txt").write_text(symbol_lines, encoding="utf-8")
    click.echo(evaluate_head(model_path, symbols, held_out_samples))


if __name__ == "__main__":
    run_training()
