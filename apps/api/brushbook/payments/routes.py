from uuid import UUID

from flask import request

from brushbook.card_payments.refunds import refund_card_payment
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.payments import operations, schemas
from brushbook.payments.models import Payment, PaymentProvider
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.rate_limits import limit_by_address_and_account

blueprint = ArtistBlueprint("payments", __name__, url_prefix="/payments")


@blueprint.get("")
@blueprint.arguments(schemas.PaymentQuerySchema, location="query")
@blueprint.response(200, schemas.PaymentPageSchema)
def list_payments(query: Values) -> Page[Payment]:
    return operations.list_payments(get_current_business(), query)


@blueprint.post("")
@limit_by_address_and_account("600/hour", "300/hour", lambda: str(get_current_business().id))
@blueprint.arguments(schemas.PaymentCreateSchema)
@blueprint.response(201, schemas.PaymentSchema)
def create_payment(values: Values) -> Payment:
    return operations.record_manual_payment(get_current_business(), values)


@blueprint.get("/<uuid:payment_id>")
@blueprint.response(200, schemas.PaymentSchema)
def get_payment(payment_id: UUID) -> Payment:
    return get_payment_or_404(payment_id)


@blueprint.post("/<uuid:payment_id>/reverse")
@blueprint.response(200, schemas.PaymentSchema)
def reverse_payment(payment_id: UUID) -> Payment:
    return operations.reverse_payment(get_payment_or_404(payment_id))


@blueprint.post("/<uuid:payment_id>/refund")
@blueprint.arguments(schemas.PaymentRefundSchema)
@blueprint.response(200, schemas.PaymentSchema)
def refund_payment(body: Values, payment_id: UUID) -> Payment:
    """Send a card payment back through Stripe, or record the refund of any other."""
    payment, is_still_owed = get_payment_or_404(payment_id), body.get("still_owed", False)
    if payment.provider is PaymentProvider.STRIPE:
        key = request.headers.get("Idempotency-Key")
        return refund_card_payment(payment, body["amount_cents"], is_still_owed=is_still_owed, idempotency_key=key)
    return operations.refund_manual_payment(payment, body["amount_cents"], is_still_owed=is_still_owed)


@blueprint.post("/<uuid:payment_id>/dismiss-flag")
@blueprint.response(200, schemas.PaymentSchema)
def dismiss_payment_flag(payment_id: UUID) -> Payment:
    return operations.dismiss_flag(get_payment_or_404(payment_id))


def get_payment_or_404(payment_id: UUID) -> Payment:
    return get_record_or_404(Payment, get_current_business(), payment_id)
