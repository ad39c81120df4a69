"""Item photos: one row each, and one file at <photo_directory>/<owner_id>/<photo_id>.jpg."""

import shutil
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kitroll import limits, models
from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, NotFoundError, RequestError
from kitroll.services.images import sanitize_image
from kitroll.services.uploads import decode_upload
from kitroll.services.users import lock_user

# A write that names a new photo can wait in an offline device's queue for a whole tour.
UPLOAD_GRACE_PERIOD = timedelta(days=30)
# A file is written shortly before its row is committed.
ORPHAN_FILE_GRACE_PERIOD = timedelta(hours=1)

# Only files named by a UUID, in case the directory is shared with other data.
PHOTO_FILE_GLOB = "*-*-*-*-*/*-*-*-*-*.*"


def get_photo_path(photo_directory: Path, owner_id: UUID, photo_id: UUID) -> Path:
    return photo_directory / str(owner_id) / f"{photo_id}.jpg"


def check_upload(database: SessionFactory, owner_id: UUID, photo_id: UUID) -> bool:
    """Refuse an upload that the owner may not make, and return whether `photo_id` is new."""
    with database.begin() as session:
        if photo := session.get(models.Photo, photo_id):
            if photo.owner_id != owner_id:
                raise NotFoundError("photoId", photo_id)
            return False
        count_statement = select(func.count()).where(models.Photo.owner_id == owner_id)
        if session.execute(count_statement).scalar_one() >= limits.MAX_PHOTOS_PER_OWNER:
            message = f"Account has reached the limit of {limits.MAX_PHOTOS_PER_OWNER} photos"
            raise RequestError(ErrorCode.LIMIT_EXCEEDED, message)
        return True


def insert_photo(database: SessionFactory, owner_id: UUID, photo_id: UUID) -> None:
    statement = insert(models.Photo).values(id=photo_id, owner_id=owner_id)
    with database.begin() as session:
        lock_user(session, owner_id)
        session.execute(statement.on_conflict_do_nothing())


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)


async def store_photo(
    database: SessionFactory, photo_directory: Path, owner_id: UUID, photo_id: UUID, content: bytes
) -> None:
    """A resend changes nothing, because devices cache a photo for ever under its id."""
    if not await run_in_threadpool(check_upload, database, owner_id, photo_id):
        return
    jpeg = await decode_upload(sanitize_image, content)
    await write_file_atomically(get_photo_path(photo_directory, owner_id, photo_id), jpeg)
    await run_in_threadpool(insert_photo, database, owner_id, photo_id)


async def read_photo(photo_directory: Path, owner_id: UUID, photo_id: UUID) -> bytes:
    try:
        async with aiofiles.open(get_photo_path(photo_directory, owner_id, photo_id), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise NotFoundError("photoId", photo_id) from error


def delete_owner_files(photo_directory: Path, owner_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(photo_directory / str(owner_id))


def delete_unreferenced_photos(database: SessionFactory, photo_directory: Path) -> None:
    """Delete the photos that no item refers to, then every file that has no photo row."""
    now = get_current_time()
    is_referenced = exists().where(
        models.Item.photo_id == models.Photo.id, models.Item.deleted_at.is_(None)
    )
    is_expired = (models.Photo.created_at < now - UPLOAD_GRACE_PERIOD) & ~is_referenced
    with database.begin() as session:
        # Locking first makes the DELETE see any item write that held one of these photos.
        session.execute(select(models.Photo.id).where(is_expired).with_for_update())
        session.execute(delete(models.Photo).where(is_expired))
        stored_paths = {
            get_photo_path(photo_directory, owner_id, photo_id)
            for owner_id, photo_id in session.execute(
                select(models.Photo.owner_id, models.Photo.id)
            )
        }
    modified_before = (now - ORPHAN_FILE_GRACE_PERIOD).timestamp()
    for path in set(photo_directory.glob(PHOTO_FILE_GLOB)) - stored_paths:
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before:
                path.unlink()
