from uuid import UUID

from brushbook.bookings.routes import get_booking_or_404
from brushbook.database.pagination import Page
from brushbook.database.records import get_record_or_404
from brushbook.party import operations, schemas, settings
from brushbook.party.models import BridalSettings, PartyAnswer, PartyLink
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("party", __name__)


@blueprint.get("/bridal-settings")
@blueprint.response(200, schemas.BridalSettingsSchema)
def get_bridal_settings() -> BridalSettings:
    return settings.get_bridal_settings(get_current_business())


@blueprint.patch("/bridal-settings")
@blueprint.arguments(schemas.BridalSettingsUpdateSchema)
@blueprint.response(200, schemas.BridalSettingsSchema)
def update_bridal_settings(changes: Values) -> BridalSettings:
    return settings.update_bridal_settings(get_current_business(), changes, get_current_edit())


@blueprint.post("/bookings/<uuid:booking_id>/party-link")
@blueprint.arguments(schemas.PartyLinkCreateSchema)
@blueprint.response(200, schemas.PartyLinkSchema)
def share_party_link(values: Values, booking_id: UUID) -> PartyLink:
    return operations.share_link(get_booking_or_404(booking_id), values.get("template_id"))


@blueprint.delete("/bookings/<uuid:booking_id>/party-link")
@blueprint.response(204)
def revoke_party_link(booking_id: UUID) -> None:
    operations.revoke_link(get_booking_or_404(booking_id))


@blueprint.get("/party-answers")
@blueprint.arguments(schemas.PartyAnswerQuerySchema, location="query")
@blueprint.response(200, schemas.PartyAnswerPageSchema)
def list_party_answers(query: Values) -> Page[PartyAnswer]:
    return operations.list_answers(get_current_business(), query)


@blueprint.patch("/party-answers/<uuid:party_answer_id>")
@blueprint.arguments(schemas.PartyAnswerUpdateSchema)
@blueprint.response(200, schemas.PartyAnswerSchema)
def update_party_answer(changes: Values, party_answer_id: UUID) -> PartyAnswer:
    answer = get_answer_or_404(party_answer_id)
    return operations.update_answer(get_current_business(), answer, changes, get_current_edit())


@blueprint.delete("/party-answers/<uuid:party_answer_id>")
@blueprint.response(204)
def delete_party_answer(party_answer_id: UUID) -> None:
    operations.delete_answer(get_answer_or_404(party_answer_id))


def get_answer_or_404(party_answer_id: UUID) -> PartyAnswer:
    return get_record_or_404(PartyAnswer, get_current_business(), party_answer_id)
