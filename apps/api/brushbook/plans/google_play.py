"""Reads and acknowledges subscriptions through the Google Play Developer API, version 3."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from brushbook.clock import get_now
from brushbook.errors import ServiceUnavailableError
from brushbook.plans.models import PurchaseState, Store
from brushbook.plans.stores import InvalidPurchaseError, VerifiedPurchase, parse_business_id

API_URL = "https://androidpublisher.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_S = 4
INVALID_TOKEN_STATUS_CODES = (400, 404, 410)

# A cancelled subscription runs until its expiryTime. Any other state grants nothing.
STATE_BY_SUBSCRIPTION_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
}


class GooglePlay:
    def __init__(
        self, service_account: Mapping[str, str], package_name: str, product_id: str, api_url: str = API_URL
    ) -> None:
        self._session = AuthorizedSession(Credentials.from_service_account_info(service_account, scopes=[SCOPE]))
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._product_id = product_id

    def verify_token(self, purchase_token: str) -> VerifiedPurchase:
        """Read the subscription, and acknowledge it: Google refunds one that is not acknowledged in three days."""
        token_path = f"tokens/{quote(purchase_token, safe='')}"
        subscription = self._send_request("GET", f"subscriptionsv2/{token_path}").json()
        line_item = self._find_line_item(subscription)
        account_token = subscription.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId")
        purchase = VerifiedPurchase(
            store=Store.GOOGLE_PLAY,
            store_token=purchase_token,
            business_id=parse_business_id(account_token),
            state=STATE_BY_SUBSCRIPTION_STATE.get(subscription.get("subscriptionState"), PurchaseState.EXPIRED),
            expires_at=datetime.fromisoformat(line_item["expiryTime"]) if "expiryTime" in line_item else None,
            stated_at=get_now(),
        )
        is_unacknowledged = subscription.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
        if is_unacknowledged and purchase.state is PurchaseState.ACTIVE and purchase.business_id is not None:
            self._send_request("POST", f"subscriptions/{self._product_id}/{token_path}:acknowledge", json={})
        return purchase

    def _find_line_item(self, subscription: Mapping[str, Any]) -> Mapping[str, str]:
        line_items: list[Mapping[str, str]] = subscription.get("lineItems", [])
        for line_item in line_items:
            if line_item.get("productId") == self._product_id:
                return line_item
        raise InvalidPurchaseError(f"The subscription has no line item with productId={self._product_id}")

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        try:
            response: requests.Response = self._session.request(
                method, f"{self._purchases_url}/{path}", timeout=TIMEOUT_S, **options
            )
        except (requests.RequestException, GoogleAuthError) as error:
            raise ServiceUnavailableError("store_unavailable", "Google Play could not be reached") from error
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidPurchaseError(f"Google Play refused the purchase token with status={response.status_code}")
        if not response.ok:
            raise ServiceUnavailableError("store_unavailable", f"Google Play answered status={response.status_code}")
        return response
