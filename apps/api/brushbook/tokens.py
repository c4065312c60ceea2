import secrets

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)
