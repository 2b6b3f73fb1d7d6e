"""Renders lines in seeded shards and caches the backbone's features of each."""

import zlib
from collections.abc import Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path
from random import Random
from typing import Literal

import cv2
import numpy as np
from numpy.typing import NDArray

from rosette.analysis.images import Pixels
from rosette.analysis.reading.recognizer import DRAFT_QUALITY, FULL_QUALITY, Quality, Recognizer
from training.fonts import Font, find_fonts
from training.rendering import render_line
from training.scripts import Script, load_scripts
from training.texts import convert_to_label, generate_text, sample_inscription

LINES_PER_SHARD = 1000
# The head learns to read nothing in a line that is upside down, which tells the note's way up.
INVERTED_SHARE = 0.07
MIN_INVERTED_LETTER_COUNT = 5


@dataclass(frozen=True)
class Shard:
    """`general` and `held_out` text is generated; `catalog` text comes from inscriptions."""

    source: Literal["general", "catalog", "held_out"]
    index: int

    @property
    def name(self) -> str:
        return f"{self.source}-{self.index:03}"

    @property
    def quality(self) -> Quality:
        """One head reads the features of both recognizers."""
        return FULL_QUALITY if self.index % 2 else DRAFT_QUALITY


@dataclass(frozen=True)
class Sample:
    """`features` is channels x frames."""

    script_name: str
    label: str
    features: NDArray[np.float16]


def load_samples(shards: Sequence[Shard], cache_directory: Path, job_count: int) -> list[Sample]:
    """Load `shards` from `cache_directory`, rendering the missing ones first."""
    cache_directory.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(job_count) as executor:
        paths = list(executor.map(partial(_build_shard, cache_directory=cache_directory), shards))
    return [sample for path in paths for sample in _read_shard(path)]


def render_shard(shard: Shard) -> Iterator[tuple[Script, str, Pixels]]:
    """Yield the script, label and image of each line. The shard's name is its seed."""
    seed = zlib.crc32(shard.name.encode())
    random, rng = Random(seed), np.random.default_rng(seed)
    is_catalog = shard.source == "catalog"
    scripts = [script for script in load_scripts() if script.vocabulary or not is_catalog]
    for script in random.choices(scripts, [item.weight for item in scripts], k=LINES_PER_SHARD):
        fonts: list[Font] = []
        while not fonts:
            text = (sample_inscription if is_catalog else generate_text)(script, random)
            fonts = find_fonts(script, text, is_held_out=shard.source == "held_out")
        image = render_line(text, random.choice(fonts).path, script.has_shaping, rng)
        label = convert_to_label(text, script)
        has_words = sum(map(str.isalpha, label)) >= MIN_INVERTED_LETTER_COUNT
        if has_words and shard.source != "held_out" and random.random() < INVERTED_SHARE:
            label, image = "", np.ascontiguousarray(image[::-1, ::-1])
        yield script, label, image


@cache
def _get_recognizer(quality: Quality) -> Recognizer:
    cv2.setNumThreads(1)
    return Recognizer(thread_count=1, quality=quality)


def _build_shard(shard: Shard, cache_directory: Path) -> Path:
    path = cache_directory / f"{shard.name}.npz"
    if path.exists():
        return path
    recognizer = _get_recognizer(shard.quality)
    scripts, labels, images = zip(*render_shard(shard), strict=True)
    features = [recognizer.run_line(image)[1][0, :, 0].astype(np.float16) for image in images]
    partial_path = path.with_suffix(".partial.npz")
    np.savez(
        partial_path,
        script_names=[script.name for script in scripts],
        labels=labels,
        frame_counts=[line.shape[1] for line in features],
        features=np.concatenate(features, axis=1),
    )
    return partial_path.replace(path)


def _read_shard(path: Path) -> list[Sample]:
    with np.load(path) as arrays:
        features = np.split(arrays["features"], np.cumsum(arrays["frame_counts"])[:-1], axis=1)
        return list(
            map(Sample, arrays["script_names"].tolist(), arrays["labels"].tolist(), features)
        )
