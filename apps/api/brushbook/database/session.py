from flask_sqlalchemy import SQLAlchemy

from brushbook.database.base import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
