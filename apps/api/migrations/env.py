from alembic import context

from brushbook.database.base import Base
from brushbook.database.session import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
