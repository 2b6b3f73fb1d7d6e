"""Stores images so that every file has a row; see `StoredImage`."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta

import msgspec
from sqlalchemy import update

from rosette.clock import get_now
from rosette.database import generate_id
from rosette.extensions import db
from rosette.images.encoding import EncodedImage
from rosette.images.models import StoredImage
from rosette.images.tasks import purge_images
from rosette.storage import get_storage
from rosette.task_queue import enqueue_task

RESERVATION_PERIOD = timedelta(minutes=15)


@contextmanager
def store_images(encoded_images: Sequence[EncodedImage]) -> Iterator[list[StoredImage]]:
    """Write the files and yield their rows, to be attached to a scan and committed in the block.

    The images that are unattached when the block ends are deleted.
    """
    images = [_create_reservation(encoded_image) for encoded_image in encoded_images]
    keys = [image.key for image in images]
    db.session.add_all(images)
    db.session.commit()
    try:
        for key, encoded_image in zip(keys, encoded_images, strict=True):
            get_storage().write(key, encoded_image.data)
        yield images
    except BaseException:
        db.session.rollback()
        _release_reservations(keys)
        raise
    if any(image.scan_id is None for image in images):
        _release_reservations(keys)


def attach_images(images: Iterable[StoredImage], scan_id: str) -> None:
    for image in images:
        image.scan_id = scan_id
        image.reserved_until = None


def detach_images(images: Iterable[StoredImage]) -> None:
    """Leave the images to `purge_images`."""
    for image in images:
        image.scan_id = None


def _create_reservation(image: EncodedImage) -> StoredImage:
    return StoredImage(
        key=generate_id(),
        reserved_until=get_now() + RESERVATION_PERIOD,
        side=image.side,
        kind=image.kind,
        width=image.width,
        height=image.height,
        guide_frame=msgspec.to_builtins(image.guide_frame),
    )


def _release_reservations(keys: list[str]) -> None:
    db.session.execute(
        update(StoredImage).where(StoredImage.key.in_(keys)).values(reserved_until=None)
    )
    db.session.commit()
    enqueue_task(purge_images)
