"""Changes that a signed-in artist makes to their own account."""

from dataclasses import dataclass
from uuid import UUID

from brushbook.accounts.codes import consume_own_code, revoke_codes, send_code
from brushbook.accounts.models import CodePurpose, User
from brushbook.accounts.operations import find_user
from brushbook.accounts.passwords import check_password, hash_password
from brushbook.accounts.sessions import Identity, count_other_sessions, revoke_other_sessions
from brushbook.database.session import db
from brushbook.errors import ConflictError, ForbiddenError
from brushbook.notifications.content import MailContent, build_account_mail
from brushbook.notifications.outbox import enqueue_mail

EMAIL_IN_USE_MAIL = MailContent(
    subject="This email already has a Brushbook account",
    heading="This email is already in use",
    paragraphs=["Someone asked to move a Brushbook account to this email, but it already has one."],
    footnote="Nothing has changed. To use this email for the other account, change or delete this one first.",
)
PASSWORD_CHANGED_MAIL = MailContent(
    subject="Your password was changed",
    heading="Your password was changed",
    paragraphs=["Your Brushbook password has been changed, and your other devices have been signed out."],
    footnote="If this wasn’t you, open Brushbook and tap “Forgot password” to take your account back.",
)


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    has_password: bool
    other_session_count: int


def describe_account(identity: Identity) -> Account:
    user = identity.user
    return Account(user.id, user.email, user.password_hash is not None, count_other_sessions(identity))


def confirm_password(user: User, password: str) -> None:
    # 403 and not 401, which would tell the app that its token has expired.
    if not check_password(password, user.password_hash):
        raise ForbiddenError("wrong_password", "The current password is wrong")


def change_password(identity: Identity, current_password: str, new_password: str) -> None:
    """An account without a password sets one through the password reset instead."""
    user = identity.user
    confirm_password(user, current_password)
    user.password_hash = hash_password(new_password)
    revoke_codes(user)
    revoke_other_sessions(identity)
    enqueue_mail(build_account_mail(user.email, PASSWORD_CHANGED_MAIL))


def request_email_change(user: User, new_email: str, password: str) -> None:
    """The answer does not depend on whether `new_email` has an account."""
    if user.password_hash is not None:
        confirm_password(user, password)
    other_user = find_user(new_email)
    if other_user is not None and other_user.verified:
        enqueue_mail(build_account_mail(new_email, EMAIL_IN_USE_MAIL))
    else:
        send_code(user, CodePurpose.CHANGE_EMAIL, new_email)


def confirm_email_change(user: User, code: str) -> None:
    new_email = consume_own_code(user, code, CodePurpose.CHANGE_EMAIL).new_email
    assert new_email is not None
    _release_email(new_email)
    notice = MailContent(
        subject="Your sign-in email was changed",
        heading="Your email was changed",
        paragraphs=[f"Your Brushbook account now signs in with {new_email}, and no longer with this address."],
    )
    enqueue_mail(build_account_mail(user.email, notice))
    user.email = new_email
    # Links that were mailed to the old address must stop working.
    revoke_codes(user)


def _release_email(email: str) -> None:
    """Delete the unverified user that a sign-up or a magic link request may have left on `email`."""
    other_user = find_user(email)
    if other_user is None:
        return
    if other_user.verified:
        raise ConflictError("email_taken", "The new email belongs to another account")
    db.session.delete(other_user)
    db.session.flush()
