"""Sign-up and sign-in. No answer depends on whether the email has an account."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from brushbook.accounts.codes import consume_code, revoke_codes, send_code
from brushbook.accounts.models import CodePurpose, User
from brushbook.accounts.passwords import check_password, hash_password
from brushbook.accounts.sessions import TokenPair, create_session, revoke_all_sessions
from brushbook.database.session import db
from brushbook.errors import ForbiddenError, UnauthorizedError
from brushbook.notifications.content import MailContent, build_account_mail
from brushbook.notifications.outbox import enqueue_mail

EXISTING_ACCOUNT_MAIL = MailContent(
    subject="You already have a Brushbook account",
    heading="You already have an account",
    paragraphs=["Open Brushbook and sign in. If you’ve forgotten your password, tap “Forgot password”."],
    footnote="If you didn’t just try to sign up, you can ignore this email. Nothing has changed.",
)


def sign_up(email: str, password: str) -> None:
    password_hash = hash_password(password)
    user = _get_or_create_user(email)
    # Stored for a verified account too, so that a following sign-in answers 403 in both cases.
    user.unverified_password_hash = password_hash
    _send_sign_up_mail(user)


def resend_verification(email: str) -> None:
    user = find_user(email)
    if user is not None and user.unverified_password_hash is not None:
        _send_sign_up_mail(user)


def sign_in(email: str, password: str) -> TokenPair:
    return create_session(authenticate_user(email, password))


def authenticate_user(email: str, password: str) -> User:
    user = find_user(email)
    if check_password(password, user.password_hash if user else None) and user is not None:
        return user
    if check_password(password, user.unverified_password_hash if user else None):
        raise ForbiddenError("email_unverified", "The email address has not been verified")
    raise UnauthorizedError("invalid_credentials", "email or password is wrong")


def send_magic_link(email: str) -> None:
    send_code(_get_or_create_user(email), CodePurpose.SIGN_IN)


def verify_code(code: str) -> TokenPair:
    login_code = consume_code(code, (CodePurpose.SIGN_UP, CodePurpose.SIGN_IN))
    user = login_code.user
    if not user.verified:
        # A magic link has no password_hash, so it discards a password that someone else may have set.
        _verify_user(user, login_code.password_hash)
    return create_session(user)


def send_password_reset(email: str) -> None:
    user = find_user(email)
    if user is not None:
        send_code(user, CodePurpose.RESET_PASSWORD)


def reset_password(code: str, password: str) -> TokenPair:
    user = consume_code(code, (CodePurpose.RESET_PASSWORD,)).user
    _verify_user(user, hash_password(password))
    revoke_codes(user)
    revoke_all_sessions(user)
    return create_session(user)


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def _get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def _send_sign_up_mail(user: User) -> None:
    if user.verified:
        enqueue_mail(build_account_mail(user.email, EXISTING_ACCOUNT_MAIL))
    else:
        send_code(user, CodePurpose.SIGN_UP)


def _verify_user(user: User, password_hash: str | None) -> None:
    user.verified = True
    user.password_hash = password_hash
    user.unverified_password_hash = None
