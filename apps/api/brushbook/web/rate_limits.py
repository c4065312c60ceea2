from collections.abc import Callable
from typing import TypeVar, cast

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

ViewT = TypeVar("ViewT", bound=Callable[..., object])

limiter = Limiter(get_remote_address)


def limit_by_address_and_account(
    address_limit: str, account_limit: str, get_account_key: Callable[[], str]
) -> Callable[[ViewT], ViewT]:
    """Limit a route per client address and per account, which `get_account_key` reads from the request."""

    def decorate_view(view: ViewT) -> ViewT:
        address_limited_view = limiter.limit(address_limit)(view)
        return cast(ViewT, limiter.limit(account_limit, key_func=get_account_key)(address_limited_view))

    return decorate_view


def get_body_email() -> str:
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return ascii(str(email).strip().lower()[:254])
