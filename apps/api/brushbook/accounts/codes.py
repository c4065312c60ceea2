"""Single-use codes that prove control of an email address."""

import hashlib
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import select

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
        "verify",
    ),
    CodePurpose.SIGN_IN: ("Your sign-in link", "Open this link on your phone to sign in.", "Sign in", "verify"),
    CodePurpose.RESET_PASSWORD: (
        "Reset your password",
        "Open this link on your phone to choose a new password.",
        "Choose a new password",
        "reset-password",
    ),
}


def send_code(user: User, purpose: CodePurpose) -> None:
    code = generate_token()
    login_code = LoginCode(
        user_id=user.id,
        purpose=purpose,
        code_hash=_hash_code(code),
        password_hash=user.unverified_password_hash if purpose is CodePurpose.SIGN_UP else None,
        expires_at=get_now() + CODE_LIFETIME,
    )
    db.session.add(login_code)

    subject, instruction, label, path = MAIL_TEXT[purpose]
    content = MailContent(
        subject=subject,
        heading=subject,
        paragraphs=[instruction],
        link=MailLink(label, f"{get_config().public_url}/open/{path}?code={code}"),
        footnote="The link works once, for 15 minutes. If you didn’t ask for it, you can ignore this email.",
    )
    mail = build_account_mail(user.email, content)
    mail.expires_at = login_code.expires_at
    enqueue_mail(mail)


def consume_code(code: str, purposes: Collection[CodePurpose]) -> LoginCode:
    login_code = db.session.scalar(select(LoginCode).where(LoginCode.code_hash == _hash_code(code)).with_for_update())
    if login_code is None or login_code.purpose not in purposes or login_code.expires_at < get_now():
        raise UnauthorizedError("code_invalid", "code is unknown, used or expired")
    db.session.delete(login_code)
    return login_code


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
