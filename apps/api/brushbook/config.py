from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from flask import current_app
from sqlalchemy import URL, make_url

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "MEDIA_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_SENDER",
)
MIN_SECRET_KEY_LENGTH = 32


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


@dataclass(frozen=True, kw_only=True)
class SmtpConfig:
    server: str
    port: int
    username: str | None
    password: str | None
    security: str
    sender: str


@dataclass(frozen=True, kw_only=True)
class StripeConfig:
    secret_key: str
    webhook_secret: str
    # Replaces all four of Stripe's hosts.
    api_url: str | None = None

    @property
    def is_live(self) -> bool:
        return self.secret_key.startswith(("sk_live_", "rk_live_"))


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: URL
    redis_url: str
    secret_key: str
    public_url: str
    app_link_url: str
    media_directory: Path
    smtp: SmtpConfig
    stripe: StripeConfig | None
    rate_limit_enabled: bool
    trusted_proxy_count: int
    privacy_url: str | None
    terms_url: str | None
    bcrypt_rounds: int = 12

    @property
    def redis_namespace(self) -> str:
        """Prefix of Redis queues, channels and keys, so that deployments can share one Redis."""
        return f"brushbook:{self.database_url.database}"


def load_config(environ: Mapping[str, str]) -> Config:
    missing_names = [name for name in REQUIRED_VARIABLES if not environ.get(name)]
    if missing_names:
        raise ConfigError(f"Missing environment variables: {', '.join(missing_names)}")
    if len(environ["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
    return Config(
        database_url=make_url(environ["DATABASE_URL"]).set(drivername="postgresql+psycopg"),
        redis_url=environ["REDIS_URL"],
        secret_key=environ["SECRET_KEY"],
        public_url=environ["PUBLIC_URL"].rstrip("/"),
        app_link_url=environ.get("APP_LINK_URL", "brushbook://"),
        media_directory=Path(environ["MEDIA_DIRECTORY"]),
        smtp=_load_smtp_config(environ),
        stripe=_load_stripe_config(environ),
        rate_limit_enabled=environ.get("RATELIMIT_ENABLED", "true").lower() not in ("false", "0"),
        trusted_proxy_count=int(environ.get("TRUSTED_PROXY_COUNT", "0")),
        privacy_url=environ.get("PRIVACY_URL") or None,
        terms_url=environ.get("TERMS_URL") or None,
    )


def _load_smtp_config(environ: Mapping[str, str]) -> SmtpConfig:
    security = environ.get("MAIL_SECURITY", "starttls")
    if security not in ("starttls", "tls", "none"):
        raise ConfigError(f"MAIL_SECURITY={security} is not one of starttls, tls, none")
    return SmtpConfig(
        server=environ["MAIL_SERVER"],
        port=int(environ.get("MAIL_PORT", "587")),
        username=environ.get("MAIL_USERNAME"),
        password=environ.get("MAIL_PASSWORD"),
        security=security,
        sender=environ["MAIL_SENDER"],
    )


def _load_stripe_config(environ: Mapping[str, str]) -> StripeConfig | None:
    secret_key, webhook_secret = environ.get("STRIPE_SECRET_KEY"), environ.get("STRIPE_WEBHOOK_SECRET")
    if secret_key and webhook_secret:
        return StripeConfig(secret_key=secret_key, webhook_secret=webhook_secret, api_url=environ.get("STRIPE_API_URL"))
    if secret_key or webhook_secret:
        raise ConfigError("Set both STRIPE_SECRET_KEY and STRIPE_WEBHOOK_SECRET, or neither")
    return None


def get_config() -> Config:
    config: Config = current_app.extensions["brushbook.config"]
    return config
