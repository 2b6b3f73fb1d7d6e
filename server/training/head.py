"""The head's network, its training loop and its export."""

import logging
from collections.abc import Sequence
from pathlib import Path
from random import Random

import torch
from torch import Tensor, nn

from training.dataset import Sample

FEATURE_CHANNELS = 384
HIDDEN_CHANNELS = 256
BATCH_SIZE = 48
PEAK_LEARNING_RATE = 3e-3
SEED = 1

logger = logging.getLogger(__name__)


class ChannelNorm(nn.LayerNorm):
    """Normalizes each frame of [batch, channels, frames].

    Batch normalization would leak line length, since a batch holds lines of one length.
    """

    def forward(self, hidden: Tensor) -> Tensor:
        return super().forward(hidden.transpose(1, 2)).transpose(1, 2)


class ScriptHead(nn.Module):
    """Maps features [batch, 384, 1, frames] to log-probabilities [batch, frames, classes]."""

    def __init__(self, class_count: int) -> None:
        super().__init__()
        self.stem = nn.Sequential(
            ChannelNorm(FEATURE_CHANNELS),
            nn.Dropout(0.05),
            _build_block(FEATURE_CHANNELS, kernel_size=3, dilation=1),
        )
        self.blocks = nn.ModuleList(
            _build_block(HIDDEN_CHANNELS, kernel_size=3, dilation=dilation) for dilation in (1, 2)
        )
        self.classifier = nn.Linear(HIDDEN_CHANNELS, class_count)

    def forward(self, features: Tensor) -> Tensor:
        hidden = self.stem(features[:, :, 0])
        for block in self.blocks:
            hidden = hidden + block(hidden)
        return torch.log_softmax(self.classifier(hidden.transpose(1, 2)), dim=2)


def train_head(samples: Sequence[Sample], symbols: Sequence[str], epoch_count: int) -> ScriptHead:
    """`symbols[i]` becomes class i + 1; class 0 is the CTC blank."""
    torch.manual_seed(SEED)
    random = Random(SEED)
    class_by_symbol = {symbol: index for index, symbol in enumerate(symbols, start=1)}
    head = ScriptHead(len(symbols) + 1)
    batch_count = len(_split_into_batches(samples, random))
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, PEAK_LEARNING_RATE, total_steps=epoch_count * batch_count, pct_start=0.15
    )
    for epoch in range(epoch_count):
        total_loss = 0.0
        for batch in _split_into_batches(samples, random):
            loss = _compute_loss(head, batch, class_by_symbol)
            optimizer.zero_grad()
            torch.autograd.backward(loss)
            nn.utils.clip_grad_norm_(head.parameters(), max_norm=2)
            optimizer.step()
            schedule.step()
            total_loss += loss.item()
        logger.info("epoch %d of %d: loss %.3f", epoch + 1, epoch_count, total_loss / batch_count)
    return head.eval()


def export_head(head: ScriptHead, path: Path) -> None:
    torch.onnx.export(
        head,
        (torch.zeros(1, FEATURE_CHANNELS, 1, 16),),
        path,
        input_names=["features"],
        output_names=["log_probabilities"],
        dynamic_axes={"features": {3: "frames"}, "log_probabilities": {1: "frames"}},
        dynamo=False,
    )


def _build_block(input_channels: int, kernel_size: int, dilation: int) -> nn.Module:
    padding = dilation * (kernel_size // 2)
    return nn.Sequential(
        nn.Conv1d(input_channels, HIDDEN_CHANNELS, kernel_size, padding=padding, dilation=dilation),
        ChannelNorm(HIDDEN_CHANNELS),
        nn.ReLU(),
    )


def _split_into_batches(samples: Sequence[Sample], random: Random) -> list[list[Sample]]:
    """Return batches in random order, each of lines with nearly equal frame counts."""
    ordered = sorted(samples, key=lambda sample: sample.features.shape[1] + random.random())
    batches = [ordered[start : start + BATCH_SIZE] for start in range(0, len(ordered), BATCH_SIZE)]
    random.shuffle(batches)
    return batches


def _compute_loss(
    head: ScriptHead, batch: Sequence[Sample], class_by_symbol: dict[str, int]
) -> Tensor:
    lines = [torch.from_numpy(sample.features).T for sample in batch]
    features = nn.utils.rnn.pad_sequence(lines, batch_first=True).float().transpose(1, 2)
    classes = [class_by_symbol[symbol] for sample in batch for symbol in sample.label]
    return nn.functional.ctc_loss(
        head(features.unsqueeze(2)).transpose(0, 1),
        torch.tensor(classes, dtype=torch.long),
        input_lengths=torch.tensor([len(line) for line in lines]),
        target_lengths=torch.tensor([len(sample.label) for sample in batch]),
        zero_infinity=True,
    )
