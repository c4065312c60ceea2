from brushbook.accounts.models import User
from brushbook.accounts.passwords import hash_password
from brushbook.database.session import db

DEV_PASSWORD = "brushbook-demo"


def create_verified_user(email: str) -> User:
    user = User(email=email, verified=True, password_hash=hash_password(DEV_PASSWORD))
    db.session.add(user)
    db.session.flush()
    return user
