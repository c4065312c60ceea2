from collections.abc import Iterable

import flask_smorest
from flask import Flask

from brushbook.web.blueprint import ApiBlueprint
from brushbook.web.schemas import ErrorSchema

DESCRIPTION = (
    "Every write by the artist accepts the optional headers `Idempotency-Key`, `Mutation-Age-Ms` and `Device-Id`. "
    "Amounts are integers in the currency's minor unit."
)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]
    DEFAULT_ERROR_RESPONSE_NAME = None  # type: ignore[assignment]


def register_api(app: Flask, blueprints: Iterable[ApiBlueprint]) -> None:
    app.config.update(
        API_TITLE="Brushbook API",
        API_VERSION="1",
        OPENAPI_VERSION="3.1.0",
        API_SPEC_OPTIONS={"info": {"description": DESCRIPTION}},
    )
    api = Api(app)
    api.spec.components.security_scheme("accessToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
