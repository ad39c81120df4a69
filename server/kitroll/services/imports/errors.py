"""Refusals of a whole file. `fields.file` names the cause, which the app words for the user."""

from typing import Literal

from kitroll.errors import ErrorCode, RequestError


class UnreadableFileError(RequestError):
    def __init__(
        self,
        cause: Literal["empty", "unsupported_format", "unclosed_quote"],
        message: str,
        row_number: int | None = None,
    ) -> None:
        location = {"rowNumber": str(row_number)} if row_number else {}
        super().__init__(ErrorCode.UNREADABLE_FILE, message, fields={"file": cause, **location})


class FileLimitError(RequestError):
    def __init__(
        self,
        cause: Literal["too_many_rows", "cell_out_of_range", "too_much_content"],
        limit_description: str,
    ) -> None:
        message = f"file exceeds the limit of {limit_description}"
        super().__init__(ErrorCode.LIMIT_EXCEEDED, message, fields={"file": cause})
