from brushbook.bookings.models import Booking
from brushbook.card_payments import accounts, schemas
from brushbook.card_payments.gateway import AccountState
from brushbook.card_payments.pay_links import PayLink, build_pay_link
from brushbook.database.records import get_record_or_404
from brushbook.documents.models import Document
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.rate_limits import limit_by_address_and_account

blueprint = ArtistBlueprint("card_payments", __name__, url_prefix="/payments")
limit_gateway_calls = limit_by_address_and_account("240/hour", "120/hour", lambda: str(get_current_business().id))


@blueprint.get("/account")
@blueprint.response(200, schemas.PaymentAccountSchema)
def get_payment_account() -> AccountState:
    return accounts.get_account_state(get_current_business())


@blueprint.post("/account/refresh")
@limit_gateway_calls
@blueprint.response(200, schemas.PaymentAccountSchema)
def refresh_payment_account() -> AccountState:
    """Read the account from Stripe again. Returning from onboarding does not prove that it was finished."""
    business = get_current_business()
    if account := accounts.find_account(business):
        accounts.sync_account(account)
    return accounts.get_account_state(business)


@blueprint.post("/connect")
@limit_gateway_calls
@blueprint.response(200, schemas.OnboardingLinkSchema)
def connect_payment_account() -> Values:
    return {"url": accounts.create_onboarding_url(get_current_business())}


@blueprint.get("/pay-link")
@blueprint.arguments(schemas.PayLinkQuerySchema, location="query")
@blueprint.response(200, schemas.PayLinkSchema)
def get_pay_link(query: Values) -> PayLink:
    business = get_current_business()
    if "document_id" in query:
        return build_pay_link(get_record_or_404(Document, business, query["document_id"]))
    return build_pay_link(get_record_or_404(Booking, business, query["booking_id"]))
