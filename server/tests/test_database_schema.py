import io

import pytest
from alembic import command
from sqlalchemy import text, update
from sqlalchemy.exc import IntegrityError

from dev.database import create_alembic_config, create_temporary_database
from kitroll import models
from kitroll.database import create_database_engine
from tests.factories import check_out, create_attendee, create_event, get_changes

# Alembic's comparison misses these definitions.
SELECT_DEFINITIONS = text("""
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    UNION SELECT indexname, indexdef FROM pg_indexes
    UNION SELECT enumtypid::regtype::name, enumlabel::text FROM pg_enum
""")


def test_alembic_finds_no_difference_between_migrations_and_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_migrations_and_models_define_the_same_constraints_indexes_and_enums():
    with create_temporary_database("test") as database_url:
        engine = create_database_engine(database_url)
        with engine.connect() as connection:
            migrated_definitions = set(connection.execute(SELECT_DEFINITIONS))

        command.downgrade(create_alembic_config(database_url), "base")
        with engine.connect() as connection:
            models.Base.metadata.create_all(connection, checkfirst=False)
            model_definitions = set(connection.execute(SELECT_DEFINITIONS))
        engine.dispose()

    assert migrated_definitions == model_definitions


def test_upgrading_the_first_schema_keeps_its_records(client, database_url, event, item, dana):
    check_out(client, event, item, dana)
    expected_changes = get_changes(client, event)
    config = create_alembic_config(database_url)
    command.downgrade(config, "0001")

    command.upgrade(config, "head")

    assert get_changes(client, event) == expected_changes


def update_items(database, **values):
    with database.begin() as session:
        session.execute(update(models.Item).values(**values))


@pytest.mark.usefixtures("item")
def test_an_item_on_loan_needs_a_holder(database):
    with pytest.raises(IntegrityError, match="holder_if_on_loan"):
        update_items(database, state="on_loan")


@pytest.mark.usefixtures("item")
def test_an_available_item_cannot_have_a_holder(database, dana):
    with pytest.raises(IntegrityError, match="holder_if_on_loan"):
        update_items(database, holder_id=dana["id"])


@pytest.mark.usefixtures("item")
def test_a_holder_must_belong_to_the_event_of_the_item(client, database):
    other_attendee = create_attendee(client, create_event(client))

    with pytest.raises(IntegrityError, match="fk_items_holder_id_event_id"):
        update_items(database, state="on_loan", holder_id=other_attendee["id"])
