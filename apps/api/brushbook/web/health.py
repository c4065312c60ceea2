from marshmallow import fields
from sqlalchemy import text

from brushbook.database.session import db
from brushbook.web.blueprint import ApiBlueprint
from brushbook.web.schemas import ResponseSchema

blueprint = ApiBlueprint("health", __name__, url_prefix="/health")


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    db.session.execute(text("SELECT 1"))
    return {"status": "ok"}
