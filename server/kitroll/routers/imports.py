from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile
from pydantic import TypeAdapter, ValidationError

from kitroll.dependencies import authenticate_request
from kitroll.errors import ErrorCode, RequestError
from kitroll.schemas.imports import AttendeeImportPreview, ColumnMapping, ItemImportPreview
from kitroll.services.imports import preview
from kitroll.services.imports.preview import ImportRequest
from kitroll.services.uploads import decode_upload, read_upload

router = APIRouter(
    prefix="/imports", tags=["imports"], dependencies=[Depends(authenticate_request)]
)

mapping_adapter = TypeAdapter(ColumnMapping)


def parse_mapping(mapping_json: str) -> ColumnMapping:
    try:
        return mapping_adapter.validate_json(mapping_json)
    except ValidationError as error:
        message = error.errors()[0]["msg"]
        raise RequestError(
            ErrorCode.VALIDATION_ERROR, f"mapping: {message}", fields={"mapping": message}
        ) from error


async def read_import_request(
    file: UploadFile,
    mapping: Annotated[
        str | None, Form(description="JSON object: field name to column indexes")
    ] = None,
    worksheet: Annotated[str | None, Form()] = None,
    has_header: Annotated[bool | None, Form(alias="hasHeader")] = None,
) -> ImportRequest:
    return ImportRequest(
        content=await read_upload(file),
        mapping=parse_mapping(mapping) if mapping else {},
        worksheet=worksheet,
        has_header=has_header,
    )


ImportForm = Annotated[ImportRequest, Depends(read_import_request)]


@router.post("/attendees")
async def preview_attendee_import(form: ImportForm) -> AttendeeImportPreview:
    """Read attendees from a CSV or XLSX file. Nothing is stored."""
    return await decode_upload(preview.preview_attendees, form)


@router.post("/items")
async def preview_item_import(form: ImportForm) -> ItemImportPreview:
    """Read items from a CSV or XLSX file. Nothing is stored."""
    return await decode_upload(preview.preview_items, form)
