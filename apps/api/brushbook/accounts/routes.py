from brushbook.accounts import operations, schemas, sessions
from brushbook.accounts.models import User
from brushbook.accounts.sessions import TokenPair
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_user
from brushbook.web.blueprint import ApiBlueprint
from brushbook.web.rate_limits import get_body_email, limit_by_address_and_account, limiter

auth_blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")
account_blueprint = ArtistBlueprint("account", __name__, url_prefix="/account")

CODE_RATE_LIMIT = "30 per minute"
limit_mail_requests = limit_by_address_and_account("30 per hour", "5 per 15 minutes", get_body_email)
limit_sign_in_attempts = limit_by_address_and_account("30 per minute", "10 per 5 minutes", get_body_email)


@auth_blueprint.post("/signup")
@limit_mail_requests
@auth_blueprint.arguments(schemas.SignUpRequestSchema)
@auth_blueprint.response(201, schemas.MailReceiptSchema)
def sign_up(body: Values) -> Values:
    operations.sign_up(body["email"], body["password"])
    return body


@auth_blueprint.post("/resend")
@limit_mail_requests
@auth_blueprint.arguments(schemas.EmailRequestSchema)
@auth_blueprint.response(202, schemas.MailReceiptSchema)
def resend_verification(body: Values) -> Values:
    operations.resend_verification(body["email"])
    return body


@auth_blueprint.post("/signin")
@limit_sign_in_attempts
@auth_blueprint.arguments(schemas.SignInRequestSchema)
@auth_blueprint.response(200, schemas.TokenPairSchema)
def sign_in(body: Values) -> TokenPair:
    return operations.sign_in(body["email"], body["password"])


@auth_blueprint.post("/magic")
@limit_mail_requests
@auth_blueprint.arguments(schemas.EmailRequestSchema)
@auth_blueprint.response(202, schemas.MailReceiptSchema)
def send_magic_link(body: Values) -> Values:
    operations.send_magic_link(body["email"])
    return body


@auth_blueprint.post("/verify")
@limiter.limit(CODE_RATE_LIMIT)
@auth_blueprint.arguments(schemas.CodeRequestSchema)
@auth_blueprint.response(200, schemas.TokenPairSchema)
def verify_code(body: Values) -> TokenPair:
    return operations.verify_code(body["code"])


@auth_blueprint.post("/forgot-password")
@limit_mail_requests
@auth_blueprint.arguments(schemas.EmailRequestSchema)
@auth_blueprint.response(202, schemas.MailReceiptSchema)
def send_password_reset(body: Values) -> Values:
    operations.send_password_reset(body["email"])
    return body


@auth_blueprint.post("/reset-password")
@limiter.limit(CODE_RATE_LIMIT)
@auth_blueprint.arguments(schemas.PasswordResetRequestSchema)
@auth_blueprint.response(200, schemas.TokenPairSchema)
def reset_password(body: Values) -> TokenPair:
    return operations.reset_password(body["code"], body["password"])


@auth_blueprint.post("/refresh")
@auth_blueprint.arguments(schemas.RefreshTokenRequestSchema)
@auth_blueprint.response(200, schemas.TokenPairSchema)
def refresh_session(body: Values) -> TokenPair:
    return sessions.refresh_session(body["refresh_token"])


@auth_blueprint.post("/signout")
@auth_blueprint.arguments(schemas.RefreshTokenRequestSchema)
@auth_blueprint.response(204)
def sign_out(body: Values) -> None:
    sessions.revoke_session(body["refresh_token"])


@account_blueprint.get("")
@account_blueprint.response(200, schemas.AccountSchema)
def get_account() -> User:
    return get_current_user()
