from uuid import UUID

from fastapi import APIRouter, Response, UploadFile, status

from kitroll.dependencies import Context, OwnerId
from kitroll.services import photos
from kitroll.services.uploads import read_upload

router = APIRouter(prefix="/photos", tags=["photos"])

# Vary keeps a browser from showing a cached photo to the next account that signs in.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.put("/{photo_id}", status_code=status.HTTP_204_NO_CONTENT)
async def upload_photo(
    photo_id: UUID, file: UploadFile, owner_id: OwnerId, context: Context
) -> None:
    content = await read_upload(file)
    await photos.store_photo(
        context.database, context.settings.photo_directory, owner_id, photo_id, content
    )


@router.get(
    "/{photo_id}",
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {JpegResponse.media_type: {}}}},
)
async def get_photo(photo_id: UUID, owner_id: OwnerId, context: Context) -> Response:
    content = await photos.read_photo(context.settings.photo_directory, owner_id, photo_id)
    return JpegResponse(content, headers=CACHE_HEADERS)
