from sqlalchemy import delete

from brushbook.accounts.models import AuthSession, LoginCode
from brushbook.clock import get_now
from brushbook.database.session import db


def delete_expired_credentials() -> None:
    db.session.execute(delete(LoginCode).where(LoginCode.expires_at < get_now()))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
