from fastapi import UploadFile

from kitroll.errors import ErrorCode, RequestError
from kitroll.limits import MAX_FILE_BYTES, MEGABYTE


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise RequestError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB",
        )
    return content
