"""Query helpers that the event-scoped services share."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Result, Select, inspect, select
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.errors import NotFoundError
from kitroll.schemas.base import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)
RowT = TypeVar("RowT", models.Item, models.Attendee)


def select_fields(model: type[models.Base], schema: type[Schema]) -> Select[*tuple[Any, ...]]:
    """Select the columns that `schema` exposes. Plain rows load far faster than ORM objects."""
    columns = inspect(model).columns
    return select(*(columns[name] for name in schema.model_fields))


def parse_row(schema: type[SchemaT], row: models.Base | SchemaT | dict[str, Any]) -> SchemaT:
    return schema.model_validate(row, by_alias=False, by_name=True)


def parse_rows(schema: type[SchemaT], result: Result[*tuple[Any, ...]]) -> list[SchemaT]:
    field_names = list(result.keys())
    return [parse_row(schema, dict(zip(field_names, row, strict=True))) for row in result.all()]


def find_stored_rows(
    session: Session, model: type[RowT], event_id: UUID, record_ids: list[UUID]
) -> dict[UUID, RowT]:
    """Return the rows, tombstones included, that a create request names. Refuses foreign ids."""
    rows = session.scalars(select(model).where(model.id.in_(record_ids))).all()
    for row in rows:
        if row.event_id != event_id:
            raise NotFoundError("id", row.id, row.id)
    return {row.id: row for row in rows}


def get_row(
    session: Session,
    model: type[RowT],
    event_id: UUID,
    record_id: UUID,
    *,
    include_deleted: bool = False,
) -> RowT:
    row = session.get(model, record_id)
    if row is None or row.event_id != event_id or (row.deleted_at and not include_deleted):
        raise NotFoundError("id", record_id, record_id)
    return row


def get_changed_values(row: models.Base, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(row, name) != value}


def assign_values(row: models.Base, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(row, name, value)
