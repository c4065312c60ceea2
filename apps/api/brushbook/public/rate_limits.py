from flask import request

from brushbook.web.rate_limits import limit_by_address_and_account


def _get_path_key() -> str:
    """Return the slug or the token of the path."""
    (value,) = (request.view_args or {}).values()
    return ascii(value.lower()[:100])


limit_bookings = limit_by_address_and_account("30 per hour", "200 per hour", _get_path_key)
limit_client_changes = limit_by_address_and_account("30 per hour", "10 per hour", _get_path_key)
