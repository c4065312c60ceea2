"""Single-use codes that prove control of an email address."""

import hashlib
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, select

from brushbook.accounts.models import CodePurpose, LoginCode, User
from brushbook.clock import get_now
from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.errors import UnauthorizedError
from brushbook.notifications.content import MailContent, MailLink, build_account_mail
from brushbook.notifications.outbox import enqueue_mail
from brushbook.tokens import generate_token

CODE_LIFETIME = timedelta(minutes=15)

# purpose: (subject, instruction, link label, link path)
MAIL_TEXT = {
    CodePurpose.SIGN_UP: (
        "Confirm your email",
        "Welcome to Brushbook. Open this link on your phone to finish creating your account.",
        "Confirm my email",
        "open/verify",
    ),
    CodePurpose.SIGN_IN: ("Your sign-in link", "Open this link on your phone to sign in.", "Sign in", "open/verify"),
    CodePurpose.RESET_PASSWORD: (
        "Reset your password",
        "Open this link on your phone to choose a new password.",
        "Choose a new password",
        "open/reset-password",
    ),
    CodePurpose.CHANGE_EMAIL: (
        "Confirm your new email",
        "Open this link on your phone to start signing in to Brushbook with this address.",
        "Confirm my new email",
        "open/confirm-email",
    ),
    CodePurpose.DELETE_IN_APP: (
        "Deleting your Brushbook account",
        "Open this link on your phone to show that it’s you. Nothing is deleted until you confirm there.",
        "Continue",
        "open/delete-account",
    ),
    CodePurpose.DELETE_ON_WEB: (
        "Deleting your Brushbook account",
        "Open this link to show that it’s you. Nothing is deleted until you confirm there.",
        "Continue",
        "delete-account/confirm",
    ),
}


def create_code(user: User, purpose: CodePurpose, new_email: str | None = None) -> str:
    code = generate_token()
    login_code = LoginCode(
        user_id=user.id,
        purpose=purpose,
        code_hash=_hash_code(code),
        password_hash=user.unverified_password_hash if purpose is CodePurpose.SIGN_UP else None,
        new_email=new_email,
        expires_at=get_now() + CODE_LIFETIME,
    )
    db.session.add(login_code)
    return code


def send_code(user: User, purpose: CodePurpose, new_email: str | None = None) -> None:
    """Mail a link with a new code to `new_email` if it is given, and otherwise to the user."""
    code = create_code(user, purpose, new_email)
    subject, instruction, label, path = MAIL_TEXT[purpose]
    content = MailContent(
        subject=subject,
        heading=subject,
        paragraphs=[instruction],
        link=MailLink(label, f"{get_config().public_url}/{path}?code={code}"),
        footnote="The link works once, for 15 minutes. If you didn’t ask for it, you can ignore this email.",
    )
    mail = build_account_mail(new_email or user.email, content)
    mail.expires_at = get_now() + CODE_LIFETIME
    enqueue_mail(mail)


def get_valid_code(code: str, purposes: Collection[CodePurpose]) -> LoginCode:
    login_code = db.session.scalar(select(LoginCode).where(LoginCode.code_hash == _hash_code(code)).with_for_update())
    if login_code is None or login_code.purpose not in purposes or login_code.expires_at < get_now():
        raise UnauthorizedError("code_invalid", "code is unknown, used or expired")
    return login_code


def consume_code(code: str, purposes: Collection[CodePurpose]) -> LoginCode:
    login_code = get_valid_code(code, purposes)
    db.session.delete(login_code)
    return login_code


def consume_own_code(user: User, code: str, purpose: CodePurpose) -> LoginCode:
    login_code = consume_code(code, (purpose,))
    if login_code.user_id != user.id:
        raise UnauthorizedError("code_invalid", "code was issued to another account")
    return login_code


def revoke_codes(user: User) -> None:
    db.session.execute(delete(LoginCode).where(LoginCode.user_id == user.id))


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
