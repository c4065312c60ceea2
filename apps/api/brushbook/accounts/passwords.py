import base64
import hashlib

import bcrypt

from brushbook.config import get_config


def hash_password(password: str) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(get_config().bcrypt_rounds)).decode()


def check_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Spend the same time as a comparison, so that timing does not reveal whether the account exists.
        hash_password(password)
        return False
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def _digest_password(password: str) -> bytes:
    """bcrypt accepts at most 72 bytes; its documentation advises this digest for longer passwords."""
    return base64.b64encode(hashlib.sha256(password.encode()).digest())
