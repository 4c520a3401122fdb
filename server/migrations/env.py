from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import nods.app  # noqa: F401  Importing the routes registers every table.
from nods.connection_pool import build_engine_url
from nods.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
