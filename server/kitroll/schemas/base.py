"""Base classes and field types that the schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from kitroll import limits

# Python and JavaScript can both convert any timestamp of this range to any time zone.
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


def remove_defaults(json_schema: dict[str, Any]) -> None:
    """Keep optional fields optional: type generators read a default as "always present"."""
    for field_schema in json_schema["properties"].values():
        field_schema.pop("default", None)


class RequestSchema(Schema):
    model_config = ConfigDict(from_attributes=False, json_schema_extra=remove_defaults)


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


def require_string(value: object) -> object:
    """Stop Pydantic from reading a JSON number as a Unix time."""
    if isinstance(value, int | float):
        raise ValueError("expected an ISO 8601 string, not a number")
    return value


def convert_to_utc(timestamp: datetime) -> datetime:
    return timestamp.astimezone(UTC)


def constrain_text(max_length: int, min_length: int | None = None) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store U+0000. Constrained strings already refuse lone surrogates.
WITHOUT_NUL = AfterValidator(reject_nul)

Name = Annotated[str, constrain_text(limits.MAX_NAME_LENGTH, min_length=1), WITHOUT_NUL]
Notes = Annotated[str, constrain_text(limits.MAX_NOTES_LENGTH), WITHOUT_NUL]
CalendarDate = Annotated[date, BeforeValidator(require_string)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    BeforeValidator(require_string),
    AfterValidator(convert_to_utc),
]

RecordT = TypeVar("RecordT")
Batch = Annotated[list[RecordT], Field(min_length=1, max_length=limits.MAX_RECORDS_PER_REQUEST)]
