"""Scores the exported head on lines drawn in fonts that it was not trained on."""

import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from itertools import groupby
from pathlib import Path

import numpy as np
import onnx
from rapidfuzz.distance import Levenshtein

from rosette.analysis.reading.runtime import create_session
from rosette.catalog.text import fold_look_alikes
from training.dataset import Sample

_ARABIC_VARIANTS = str.maketrans("یکہھ", "يكهه")


def evaluate_head(model_path: Path, symbols: Sequence[str], samples: Sequence[Sample]) -> str:
    """Return a Markdown table of exact lines and character accuracy per script."""
    session = create_session(onnx.load(model_path), thread_count=1)
    results = defaultdict(list)
    for sample in samples:
        features = sample.features.astype(np.float32)[None, :, None]
        classes = session.run(None, {"features": features})[0][0].argmax(axis=1)
        text = "".join(symbols[index - 1] for index, _ in groupby(classes) if index)
        expected, actual = _normalize_text(sample.label), _normalize_text(text)
        kind = (
            "numbers and serials"
            if 2 * sum(map(str.isdigit, expected)) > len(expected)
            else "words"
        )
        results[sample.script_name, kind].append(
            (Levenshtein.distance(expected, actual), len(expected))
        )
    rows = ["| Script | Text | Lines | Exact lines | Characters |", "| --- " * 5 + "|"]
    for (script_name, kind), lines in sorted(results.items()):
        errors, lengths = np.array(lines).T
        rows.append(
            f"| {script_name.title()} | {kind} | {len(lines)} | {np.mean(errors == 0):.0%} "
            f"| {1 - errors.sum() / lengths.sum():.0%} |"
        )
    return "\n".join(rows)


def _normalize_text(text: str) -> str:
    """Drop spaces, and merge look-alike letters and the digits of all scripts."""
    letters = fold_look_alikes(text.replace(" ", "")).translate(_ARABIC_VARIANTS)
    return "".join(str(unicodedata.digit(character, character)) for character in letters)
