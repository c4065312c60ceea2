from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, func, select

from brushbook.accounts.models import AuthSession, User
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_LIFETIME = timedelta(days=90)

IDENTITY_STATEMENT = (
    select(User, Business)
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(Business, Business.owner_id == User.id)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@dataclass
class Identity:
    session_id: UUID
    expires_at: int
    user: User
    business: Business | None


def create_session(user: User) -> TokenPair:
    session = AuthSession(user_id=user.id)
    db.session.add(session)
    return _issue_tokens(session)


def refresh_session(refresh_token: str) -> TokenPair:
    """The previous refresh token stays valid, so that a lost response does not sign the device out."""
    session = db.session.get(AuthSession, _decode_claims(refresh_token, "refresh")["session_id"])
    if session is None:
        raise UnauthorizedError("token_revoked", "The session of refresh_token has ended")
    return _issue_tokens(session)


def revoke_session(refresh_token: str) -> None:
    session_id = _decode_claims(refresh_token, "refresh")["session_id"]
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_all_sessions(user: User) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def revoke_other_sessions(identity: Identity) -> None:
    db.session.execute(delete(AuthSession).where(_build_other_sessions_filter(identity)))


def count_other_sessions(identity: Identity) -> int:
    return db.session.scalars(select(func.count()).where(_build_other_sessions_filter(identity))).one()


def authenticate_access_token(access_token: str) -> Identity:
    claims = _decode_claims(access_token, "access")
    session_id = UUID(claims["session_id"])
    row = db.session.execute(IDENTITY_STATEMENT, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError("token_revoked", "The session of the access token has ended")
    return Identity(session_id, claims["exp"], row.User, row.Business)


def _build_other_sessions_filter(identity: Identity) -> ColumnElement[bool]:
    return (AuthSession.user_id == identity.user.id) & (AuthSession.id != identity.session_id)


def _issue_tokens(session: AuthSession) -> TokenPair:
    session.expires_at = get_now() + SESSION_IDLE_LIFETIME
    subject, claims = str(session.user_id), {"session_id": str(session.id)}
    return TokenPair(
        create_access_token(subject, expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims),
        create_refresh_token(subject, expires_delta=SESSION_IDLE_LIFETIME, additional_claims=claims),
    )


def _decode_claims(token: str, token_type: str) -> dict[str, Any]:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("token_invalid", f"The {token_type} token is malformed or expired") from error
    if claims["type"] != token_type:
        raise UnauthorizedError("token_invalid", f"Expected token type={token_type}, got type={claims['type']}")
    return claims
