"""Verifies App Store signed transactions and version 2 server notifications."""

import base64
from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from brushbook.plans.models import PurchaseState, Store
from brushbook.plans.stores import InvalidPurchaseError, VerifiedPurchase, parse_business_id

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (jwt.PyJWTError, InvalidSignature, x509.ExtensionNotFound, KeyError, TypeError, ValueError)


@dataclass(frozen=True, kw_only=True)
class AppStore:
    root_certificate: x509.Certificate
    bundle_id: str
    product_id: str
    environments: Collection[str]

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = self._verify_payload(signed_transaction)
        accepted_values = {
            "bundleId": [self.bundle_id],
            "productId": [self.product_id],
            "environment": self.environments,
        }
        for name, values in accepted_values.items():
            if transaction.get(name) not in values:
                raise InvalidPurchaseError(f"{name}={transaction.get(name)} is not one of {', '.join(values)}")
        if "expiresDate" not in transaction:
            raise InvalidPurchaseError("The transaction has no expiresDate, so it is not a subscription")
        return VerifiedPurchase(
            store=Store.APP_STORE,
            store_token=transaction["transactionId"],
            business_id=parse_business_id(transaction.get("appAccountToken")),
            state=PurchaseState.REFUNDED if "revocationDate" in transaction else PurchaseState.ACTIVE,
            expires_at=_parse_timestamp(transaction["expiresDate"]),
            stated_at=_parse_timestamp(transaction["signedDate"]),
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return the notification's transaction, if it has one, extended by its billing grace period."""
        data = self._verify_payload(signed_payload).get("data", {})
        if "signedTransactionInfo" not in data:
            return None
        purchase = self.verify_transaction(data["signedTransactionInfo"])
        renewal = self._verify_payload(data["signedRenewalInfo"]) if "signedRenewalInfo" in data else {}
        if "gracePeriodExpiresDate" in renewal:
            return replace(purchase, expires_at=_parse_timestamp(renewal["gracePeriodExpiresDate"]))
        return purchase

    def _verify_payload(self, signed_payload: str) -> dict[str, Any]:
        try:
            # The supplied root is ignored: only the configured one is trusted.
            leaf, intermediate, _ = (
                x509.load_der_x509_certificate(base64.b64decode(text))
                for text in jwt.get_unverified_header(signed_payload)["x5c"]
            )
            intermediate.verify_directly_issued_by(self.root_certificate)
            intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
            leaf.verify_directly_issued_by(intermediate)
            leaf.extensions.get_extension_for_oid(LEAF_OID)
            public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
            payload = jwt.decode(signed_payload, public_key, algorithms=["ES256"])
            signed_at = _parse_timestamp(payload["signedDate"])
        except VERIFICATION_ERRORS as error:
            raise InvalidPurchaseError(f"The signature or its chain is invalid ({type(error).__name__})") from error
        for certificate in (leaf, intermediate, self.root_certificate):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise InvalidPurchaseError(f"A certificate was not valid at signedDate={signed_at.isoformat()}")
        return payload


def _parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
