"""Reads and decodes uploaded files in bounded memory."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from fastapi import UploadFile

from kitroll.errors import ErrorCode, RequestError
from kitroll.limits import MAX_FILE_BYTES, MEGABYTE

UploadT = TypeVar("UploadT")
ResultT = TypeVar("ResultT")

decoder_pool = ThreadPoolExecutor(max_workers=1)


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise RequestError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB",
        )
    return content


async def decode_upload(decode: Callable[[UploadT], ResultT], upload: UploadT) -> ResultT:
    """Decode one file at a time, so that uploads exhaust neither memory nor request threads."""
    return await asyncio.wrap_future(decoder_pool.submit(decode, upload))
