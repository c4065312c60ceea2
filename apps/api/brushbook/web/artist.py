"""Blueprints for the signed-in artist: authentication, the business lock and idempotent replay."""

from datetime import timedelta
from typing import Any

from flask import Response, after_this_request, g, jsonify, request

from brushbook.accounts.models import User
from brushbook.accounts.sessions import Identity, authenticate_access_token
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.records import lock_business
from brushbook.errors import InvalidFieldError, NotFoundError, UnauthorizedError
from brushbook.sync.edits import Edit
from brushbook.sync.idempotency import build_idempotent_request, find_stored_response, store_response
from brushbook.web.blueprint import ApiBlueprint

WRITE_METHODS = ("POST", "PATCH", "DELETE")
MAX_MUTATION_AGE_DIGITS = 12
MAX_DEVICE_ID_LENGTH = 64


class ArtistBlueprint(ApiBlueprint):
    """Requires an access token. A write holds the business lock and honours `Idempotency-Key`.

    A multipart upload is too slow to hold the lock: its operation calls `lock_business` when it is ready to write.
    """

    def __init__(self, name: str, import_name: str, **options: Any) -> None:
        super().__init__(name, import_name, **options)
        self.before_request(_begin_request)

    def describe_operation(self, method: str) -> dict[str, Any]:
        return {**super().describe_operation(method), "security": [{"accessToken": []}]}


def get_current_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_current_user() -> User:
    return get_current_identity().user


def get_current_business() -> Business:
    business = get_current_identity().business
    if business is None:
        raise NotFoundError("The account has no business; POST /business creates it", code="business_not_found")
    return business


def get_current_edit() -> Edit:
    age_text = request.headers.get("Mutation-Age-Ms", "0")
    digits = age_text.removeprefix("-")
    if not digits.isdecimal() or len(digits) > MAX_MUTATION_AGE_DIGITS:
        raise InvalidFieldError("Mutation-Age-Ms", f"Must be an integer of at most {MAX_MUTATION_AGE_DIGITS} digits.")
    device_id = request.headers.get("Device-Id", "")[:MAX_DEVICE_ID_LENGTH]
    return Edit(get_now() - timedelta(milliseconds=max(0, int(age_text))), device_id or None)


def _begin_request() -> Response | None:
    if request.method == "OPTIONS":
        return None
    authorization = request.authorization
    if authorization is None or authorization.token is None:
        raise UnauthorizedError("token_missing", "The Authorization header has no bearer token")
    g.identity = authenticate_access_token(authorization.token)
    if request.method in WRITE_METHODS and request.mimetype != "multipart/form-data":
        return _begin_write()
    return None


def _begin_write() -> Response | None:
    # Read the body first, so that a slow connection does not hold the lock.
    body = request.get_data()
    business = get_current_identity().business
    if business is not None:
        lock_business(business)
    key = request.headers.get("Idempotency-Key")
    if key is None:
        return None

    idempotent_request = build_idempotent_request("artist", key, [request.method, request.full_path, body.hex()])
    stored = find_stored_response(business, idempotent_request) if business else None
    if stored is not None:
        replay = jsonify(stored.response_body)
        replay.status_code = stored.status_code
        return replay

    @after_this_request
    def store_successful_response(response: Response) -> Response:
        business_after_write = get_current_identity().business
        if response.status_code < 300 and business_after_write is not None:
            store_response(
                business_after_write, idempotent_request, response.status_code, response.get_json(silent=True)
            )
        return response

    return None
