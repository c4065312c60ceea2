"""Builds the store verifiers from environment variables. A store without its credential file is off."""

import json
from collections.abc import Mapping
from pathlib import Path

from cryptography import x509

from brushbook.plans.app_store import AppStore
from brushbook.plans.google_play import GooglePlay

DEFAULT_APP_ID = "app.brushbook"
DEFAULT_PRODUCT_ID = "brushbook_pro"


def load_app_store(environ: Mapping[str, str]) -> AppStore | None:
    certificate_path = environ.get("APP_STORE_ROOT_CERTIFICATE")
    if not certificate_path:
        return None
    return AppStore(
        root_certificate=x509.load_der_x509_certificate(Path(certificate_path).read_bytes()),
        bundle_id=environ.get("STORE_APP_ID", DEFAULT_APP_ID),
        product_id=environ.get("STORE_PRODUCT_ID", DEFAULT_PRODUCT_ID),
        environments=environ.get("APP_STORE_ENVIRONMENTS", "Production").split(","),
    )


def load_google_play(environ: Mapping[str, str]) -> GooglePlay | None:
    key_path = environ.get("GOOGLE_PLAY_SERVICE_ACCOUNT")
    if not key_path:
        return None
    return GooglePlay(
        service_account=json.loads(Path(key_path).read_text()),
        package_name=environ.get("STORE_APP_ID", DEFAULT_APP_ID),
        product_id=environ.get("STORE_PRODUCT_ID", DEFAULT_PRODUCT_ID),
    )
