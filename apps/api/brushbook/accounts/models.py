from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from brushbook.database.base import Record


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    # The password of the latest sign-up, which signs nobody in until its mailed code is used.
    unverified_password_hash: Mapped[str | None]


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class CodePurpose(StrEnum):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"
    CHANGE_EMAIL = "change_email"
    DELETE_IN_APP = "delete_in_app"
    DELETE_ON_WEB = "delete_on_web"


class LoginCode(Record):
    __tablename__ = "login_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str] = mapped_column(unique=True)
    # A sign-up code activates the password that was submitted with it, not a later one.
    password_hash: Mapped[str | None]
    new_email: Mapped[str | None]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
