"""Deleting an account. The artist first signs in again, with the password or with a mailed code."""

from sqlalchemy import delete, select

from brushbook.accounts.codes import consume_own_code, create_code, send_code
from brushbook.accounts.models import CodePurpose, User
from brushbook.accounts.operations import authenticate_user, find_user
from brushbook.accounts.settings import confirm_password
from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.live.changes import record_change
from brushbook.media.files import delete_files_after_commit, get_business_prefix
from brushbook.notifications.content import MailContent, build_account_mail
from brushbook.notifications.models import OutboundMail
from brushbook.notifications.outbox import enqueue_mail

ACCOUNT_DELETED_MAIL = MailContent(
    subject="Your Brushbook account was deleted",
    heading="Your account was deleted",
    paragraphs=["Your account, your booking page and all your records and photos have been deleted."],
    footnote="If you subscribed to Pro, cancel it in the App Store or Google Play: only you can end it there.",
)


def delete_account_in_app(user: User, password: str, code: str | None) -> None:
    if code is None:
        confirm_password(user, password)
    else:
        consume_own_code(user, code, CodePurpose.DELETE_IN_APP)
    delete_account(user)


def create_web_deletion_code(email: str, password: str) -> str:
    return create_code(authenticate_user(email, password), CodePurpose.DELETE_ON_WEB)


def send_web_deletion_link(email: str) -> None:
    user = find_user(email)
    if user is not None:
        send_code(user, CodePurpose.DELETE_ON_WEB)


def delete_account(user: User) -> None:
    business_id = db.session.scalar(select(Business.id).where(Business.owner_id == user.id))
    if business_id is not None:
        delete_files_after_commit(get_business_prefix(business_id))
        # The other devices refetch, and so learn that their session has ended.
        record_change(business_id, Business.__tablename__, business_id)
    # The account's own mail is the only row that no foreign key ties to the user.
    db.session.execute(delete(OutboundMail).filter_by(recipient=user.email, business_id=None))
    enqueue_mail(build_account_mail(user.email, ACCOUNT_DELETED_MAIL))
    db.session.execute(delete(User).where(User.id == user.id))
