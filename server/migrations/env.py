from alembic import context

from kitroll.database import create_database_engine
from kitroll.models import Base
from kitroll.settings import DatabaseSettings


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL transport creates for itself."""
    return not (object_type == "table" and name and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    context.run_migrations()
engine.dispose()
