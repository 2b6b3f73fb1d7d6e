"""Validates uploaded photos and encodes the images to store."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from rosette.analysis.findings import Box
from rosette.catalog.entries import Side
from rosette.errors import ErrorCode, FieldError
from rosette.images.models import ImageKind

MAX_BYTE_COUNT = 4 * 2**20
MAX_EDGE_PX = 2400
THUMBNAIL_EDGE_PX = 360
JPEG_QUALITY = {
    ImageKind.ORIGINAL: 92,
    ImageKind.ADDED: 92,
    ImageKind.RECTIFIED: 88,
    ImageKind.THUMBNAIL: 80,
}


@dataclass(frozen=True)
class EncodedImage:
    side: Side
    kind: ImageKind
    width: int
    height: int
    data: bytes
    guide_frame: Box | None


def decode_upload(stream: IO[bytes], field_name: str) -> Image.Image:
    """Return the upright RGB image without metadata, or raise an error that names the cause."""
    data = stream.read(MAX_BYTE_COUNT + 1)
    if not data:
        raise FieldError(field_name, "The file is empty.", ErrorCode.INVALID_IMAGE)
    if len(data) > MAX_BYTE_COUNT:
        raise FieldError(field_name, "The file exceeds 4 MB.", ErrorCode.IMAGE_TOO_LARGE)
    oversize_error = FieldError(
        field_name, f"The long edge exceeds {MAX_EDGE_PX} px.", ErrorCode.IMAGE_TOO_LARGE
    )
    try:
        # The JPEG plugin also opens MPO, the multi-picture JPEG of phone cameras.
        image = Image.open(BytesIO(data), formats=["JPEG"])
        if max(image.size) > MAX_EDGE_PX:
            raise oversize_error
        ImageOps.exif_transpose(image, in_place=True)  # This also decodes the pixels.
    except Image.DecompressionBombError:
        raise oversize_error from None
    except UnidentifiedImageError:
        raise FieldError(field_name, "The content is not JPEG.", ErrorCode.INVALID_IMAGE) from None
    except (OSError, SyntaxError, ValueError) as error:
        message = "The JPEG data is truncated or corrupt."
        raise FieldError(field_name, message, ErrorCode.INVALID_IMAGE) from error
    image.info.clear()
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_image(
    image: Image.Image, side: Side, kind: ImageKind, guide_frame: Box | None = None
) -> EncodedImage:
    if kind is ImageKind.THUMBNAIL:
        scale = min(1, THUMBNAIL_EDGE_PX / max(image.size))
        width, height = (max(1, round(edge * scale)) for edge in image.size)
        image = image.resize((width, height), reducing_gap=2)
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY[kind])
    return EncodedImage(side, kind, image.width, image.height, buffer.getvalue(), guide_frame)
