from brushbook.plans import operations, schemas
from brushbook.plans.models import Store
from brushbook.plans.operations import PlanSummary
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business
from brushbook.web.blueprint import ApiBlueprint

plan_blueprint = ArtistBlueprint("plan", __name__, url_prefix="/plan")
notification_blueprint = ApiBlueprint("store_notifications", __name__, url_prefix="/webhooks")


@plan_blueprint.get("")
@plan_blueprint.response(200, schemas.PlanSummarySchema)
def get_plan() -> PlanSummary:
    return operations.get_plan_summary(get_current_business())


@plan_blueprint.post("/receipts")
@plan_blueprint.arguments(schemas.StoreReceiptSchema)
@plan_blueprint.response(200, schemas.PlanSummarySchema)
def redeem_receipt(body: Values) -> PlanSummary:
    return operations.redeem_receipt(get_current_business(), Store(body["store"]), body["receipt"])


@notification_blueprint.post("/app-store")
@notification_blueprint.arguments(schemas.AppStoreNotificationSchema)
@notification_blueprint.response(204)
def receive_app_store_notification(body: Values) -> None:
    operations.handle_app_store_notification(body["signed_payload"])
