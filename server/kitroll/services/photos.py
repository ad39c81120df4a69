"""Item photos: one row each, and one file at <photo_directory>/<owner_id>/<photo_id>.jpg."""

import asyncio
import shutil
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread
from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kitroll import models
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.services.images import sanitize_image

MAX_PHOTOS_PER_OWNER = 5_000
# A write that names a new photo can wait in an offline device's queue for a whole tour.
UPLOAD_GRACE_PERIOD = timedelta(days=30)
# A file is written shortly before its row is committed.
ORPHAN_FILE_GRACE_PERIOD = timedelta(hours=1)

# Only files named by a UUID, in case the directory is shared with other data.
PHOTO_FILE_GLOB = "*-*-*-*-*/*-*-*-*-*.*"

# One image is decoded at a time, which bounds the memory that concurrent uploads take.
decoder_pool = ThreadPoolExecutor(max_workers=1)


def get_photo_path(photo_directory: Path, owner_id: UUID, photo_id: UUID) -> Path:
    return photo_directory / str(owner_id) / f"{photo_id}.jpg"


def create_not_found_error(photo_id: UUID) -> RequestError:
    return RequestError(ErrorCode.NOT_FOUND, f"Photo {photo_id} does not exist")


def check_upload(database: SessionFactory, owner_id: UUID, photo_id: UUID) -> bool:
    """Refuse an upload that the owner may not make, and return whether `photo_id` is new."""
    with database.begin() as session:
        if photo := session.get(models.Photo, photo_id):
            if photo.owner_id != owner_id:
                raise create_not_found_error(photo_id)
            return False
        count_statement = select(func.count()).where(models.Photo.owner_id == owner_id)
        if session.execute(count_statement).scalar_one() >= MAX_PHOTOS_PER_OWNER:
            message = f"Account has reached the limit of {MAX_PHOTOS_PER_OWNER} photos"
            raise RequestError(ErrorCode.LIMIT_EXCEEDED, message)
        return True


def insert_photo(database: SessionFactory, owner_id: UUID, photo_id: UUID) -> None:
    statement = insert(models.Photo).values(id=photo_id, owner_id=owner_id)
    with database.begin() as session:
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
    if not await to_thread.run_sync(check_upload, database, owner_id, photo_id):
        return
    jpeg = await asyncio.wrap_future(decoder_pool.submit(sanitize_image, content))
    await write_file_atomically(get_photo_path(photo_directory, owner_id, photo_id), jpeg)
    await to_thread.run_sync(insert_photo, database, owner_id, photo_id)


async def read_photo(photo_directory: Path, owner_id: UUID, photo_id: UUID) -> bytes:
    try:
        async with aiofiles.open(get_photo_path(photo_directory, owner_id, photo_id), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise create_not_found_error(photo_id) from error


def delete_owner_files(photo_directory: Path, owner_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(photo_directory / str(owner_id))


def delete_unreferenced_photos(database: SessionFactory, photo_directory: Path) -> None:
    """Delete the photos that no item refers to, then every file that has no photo row."""
    now = datetime.now(UTC)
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
