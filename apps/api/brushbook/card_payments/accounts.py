"""The artist's Stripe account."""

from sqlalchemy import bindparam, select

from brushbook.adapters import get_adapters
from brushbook.businesses.models import Business
from brushbook.card_payments.calls import get_database_time, get_gateway, lock_and_reload, release_lock
from brushbook.card_payments.currencies import is_currency_supported
from brushbook.card_payments.gateway import AccountState, AccountStatus, CountryRefusedError
from brushbook.card_payments.models import PaymentAccount
from brushbook.config import get_config
from brushbook.database.session import db
from brushbook.errors import ConflictError

CONNECTED_STATUSES = (AccountStatus.PENDING, AccountStatus.ACTIVE, AccountStatus.RESTRICTED)
ACCOUNT_STATEMENT = select(PaymentAccount).where(PaymentAccount.business_id == bindparam("business_id"))


def find_account(business: Business) -> PaymentAccount | None:
    return db.session.scalar(ACCOUNT_STATEMENT, {"business_id": business.id})


def find_active_account_ref(business: Business) -> str | None:
    account = find_account(business) if get_adapters().payment_gateway else None
    return account.account_ref if account and account.status is AccountStatus.ACTIVE else None


def get_account_state(business: Business) -> AccountState:
    account = find_account(business)
    if get_adapters().payment_gateway is None:
        status = AccountStatus.UNAVAILABLE
    elif not is_currency_supported(business.currency):
        status = AccountStatus.UNSUPPORTED_CURRENCY
    elif account is None or (account.account_ref is None and account.country != business.country):
        status = AccountStatus.NOT_CONNECTED
    else:
        status = account.status
    return AccountState(status=status, details_submitted=account is not None and account.details_submitted)


def create_onboarding_url(business: Business) -> str:
    """Create the account if there is none. The URL works once, for a few minutes."""
    gateway = get_gateway()
    if not is_currency_supported(business.currency):
        raise ConflictError("currency_unsupported", f"Stripe cannot charge currency={business.currency}")
    account_ref = _find_connected_ref(business) or _create_account(business)
    return_url = f"{get_config().public_url}/open/card-payments"
    with release_lock(business):
        return gateway.create_onboarding_url(account_ref, return_url=return_url, refresh_url=f"{return_url}?expired=1")


def sync_account(account: PaymentAccount) -> None:
    account_ref = account.account_ref
    if account_ref is None or account.status not in CONNECTED_STATUSES:
        return
    fetched_at = get_database_time()
    with release_lock(account.business):
        state = get_gateway().fetch_account(account_ref)
    is_newest = account.fetched_at is None or account.fetched_at < fetched_at
    if is_newest and account.account_ref == account_ref and account.status in CONNECTED_STATUSES:
        account.status, account.details_submitted = state.status, state.details_submitted
        account.fetched_at = fetched_at


def disconnect_account(account: PaymentAccount) -> None:
    account_ref = account.account_ref
    lock_and_reload(account.business)
    if account.account_ref == account_ref:
        account.status, account.details_submitted = AccountStatus.DISCONNECTED, False


def _find_connected_ref(business: Business) -> str | None:
    account = find_account(business)
    return account.account_ref if account and account.status in CONNECTED_STATUSES else None


def _create_account(business: Business) -> str:
    country, email, name = business.country, business.owner.email, business.name
    try:
        with release_lock(business):
            account_ref = get_gateway().create_account(country=country, email=email, name=name)
    except CountryRefusedError as error:
        _store_account(business, None, country, AccountStatus.UNSUPPORTED_COUNTRY)
        # The error response rolls back, and the refusal must be kept.
        db.session.commit()
        raise ConflictError("country_unsupported", f"Stripe refused country={country}") from error
    # A concurrent request may have stored its account first. The other one stays empty.
    if connected_ref := _find_connected_ref(business):
        return connected_ref
    _store_account(business, account_ref, country, AccountStatus.PENDING)
    return account_ref


def _store_account(business: Business, account_ref: str | None, country: str, status: AccountStatus) -> None:
    account = find_account(business) or PaymentAccount(business_id=business.id)
    account.account_ref, account.country, account.status = account_ref, country, status
    account.details_submitted = False
    db.session.add(account)
