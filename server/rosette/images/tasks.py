from sqlalchemy import or_, select

from rosette.clock import get_now
from rosette.extensions import db
from rosette.images.models import StoredImage
from rosette.storage import get_storage
from rosette.task_queue import celery, enqueue_task

BATCH_SIZE = 500


@celery.task
def purge_images() -> None:
    """Delete the files and rows of the images that belong to no scan."""
    images = db.session.scalars(
        select(StoredImage)
        .where(
            StoredImage.scan_id.is_(None),
            or_(StoredImage.reserved_until.is_(None), StoredImage.reserved_until < get_now()),
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for image in images:
        get_storage().delete(image.key)
        db.session.delete(image)
    db.session.commit()
    if len(images) == BATCH_SIZE:
        enqueue_task(purge_images)
