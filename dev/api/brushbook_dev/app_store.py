"""Signs transactions as the App Store does, under a root certificate generated at run time."""

import base64
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from brushbook.clock import get_now
from brushbook.plans.app_store import INTERMEDIATE_OID, LEAF_OID, AppStore
from brushbook.plans.store_config import DEFAULT_APP_ID, DEFAULT_PRODUCT_ID

ENVIRONMENT = "Sandbox"
BILLING_PERIOD = timedelta(days=30)
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2100, 1, 1, tzinfo=UTC)
DER_NULL = b"\x05\x00"


def to_timestamp(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)


class FakeAppStoreSigner:
    def __init__(self, leaf_oid: x509.ObjectIdentifier = LEAF_OID, leaf_valid_until: datetime = VALID_UNTIL) -> None:
        root_key, intermediate_key, self._leaf_key = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
        self.chain = [
            _issue_certificate("Leaf", self._leaf_key, "Intermediate", intermediate_key, leaf_oid, leaf_valid_until),
            _issue_certificate("Intermediate", intermediate_key, "Root", root_key, INTERMEDIATE_OID, VALID_UNTIL),
            _issue_certificate("Root", root_key, "Root", root_key, None, VALID_UNTIL),
        ]

    def create_verifier(self) -> AppStore:
        """Return the production verifier, trusting this signer's root."""
        return AppStore(
            root_certificate=self.chain[-1],
            bundle_id=DEFAULT_APP_ID,
            product_id=DEFAULT_PRODUCT_ID,
            environments=[ENVIRONMENT],
        )

    def sign_payload(self, payload: dict[str, Any]) -> str:
        chain = [base64.b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in self.chain]
        return jwt.encode({"signedDate": to_timestamp(get_now()), **payload}, self._leaf_key, "ES256", {"x5c": chain})

    def sign_transaction(self, account_token: str, **overrides: Any) -> str:
        transaction = {
            "transactionId": uuid4().hex,
            "bundleId": DEFAULT_APP_ID,
            "productId": DEFAULT_PRODUCT_ID,
            "environment": ENVIRONMENT,
            "appAccountToken": account_token,
            "expiresDate": to_timestamp(get_now() + BILLING_PERIOD),
        }
        return self.sign_payload({**transaction, **overrides})


def _issue_certificate(
    name: str,
    key: ec.EllipticCurvePrivateKey,
    issuer_name: str,
    issuer_key: ec.EllipticCurvePrivateKey,
    marker_oid: x509.ObjectIdentifier | None,
    valid_until: datetime,
) -> x509.Certificate:
    builder = x509.CertificateBuilder(
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALID_FROM,
        not_valid_after=valid_until,
    )
    if marker_oid is not None:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, DER_NULL), critical=False)
    return builder.sign(issuer_key, hashes.SHA256())
