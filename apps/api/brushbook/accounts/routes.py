from brushbook.accounts import codes, deletion, operations, schemas, sessions, settings
from brushbook.accounts.models import CodePurpose
from brushbook.accounts.sessions import TokenPair
from brushbook.accounts.settings import Account
from brushbook.config import get_config
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_identity, get_current_user
from brushbook.web.blueprint import ApiBlueprint
from brushbook.web.rate_limits import get_body_email, limit_by_address_and_account, limiter

auth_blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")
account_blueprint = ArtistBlueprint("account", __name__, url_prefix="/account")

CODE_RATE_LIMIT = "30 per minute"
limit_mail_requests = limit_by_address_and_account("30 per hour", "5 per 15 minutes", get_body_email)
limit_sign_in_attempts = limit_by_address_and_account("30 per minute", "10 per 5 minutes", get_body_email)
limit_account_changes = limit_by_address_and_account(
    "60 per hour", "10 per 15 minutes", lambda: str(get_current_user().id)
)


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


@auth_blueprint.get("/legal-links")
@auth_blueprint.response(200, schemas.LegalLinksSchema)
def get_legal_links() -> Values:
    config = get_config()
    return {"privacy_url": config.privacy_url, "terms_url": config.terms_url}


@account_blueprint.get("")
@account_blueprint.response(200, schemas.AccountSchema)
def get_account() -> Account:
    return settings.describe_account(get_current_identity())


@account_blueprint.post("/password")
@limit_account_changes
@account_blueprint.arguments(schemas.PasswordChangeRequestSchema)
@account_blueprint.response(204)
def change_password(body: Values) -> None:
    settings.change_password(get_current_identity(), body["current_password"], body["password"])


@account_blueprint.post("/email")
@limit_account_changes
@account_blueprint.arguments(schemas.EmailChangeRequestSchema)
@account_blueprint.response(202, schemas.MailReceiptSchema)
def request_email_change(body: Values) -> Values:
    settings.request_email_change(get_current_user(), body["email"], body.get("password", ""))
    return body


@account_blueprint.post("/email/confirm")
@limit_account_changes
@account_blueprint.arguments(schemas.CodeRequestSchema)
@account_blueprint.response(200, schemas.AccountSchema)
def confirm_email_change(body: Values) -> Account:
    settings.confirm_email_change(get_current_user(), body["code"])
    return settings.describe_account(get_current_identity())


@account_blueprint.post("/sign-out-others")
@account_blueprint.response(204)
def sign_out_other_devices() -> None:
    sessions.revoke_other_sessions(get_current_identity())


@account_blueprint.post("/deletion-link")
@limit_account_changes
@account_blueprint.response(202, schemas.MailReceiptSchema)
def send_deletion_link() -> Values:
    user = get_current_user()
    codes.send_code(user, CodePurpose.DELETE_IN_APP)
    return {"email": user.email}


@account_blueprint.post("/delete")
@limit_account_changes
@account_blueprint.arguments(schemas.AccountDeletionRequestSchema)
@account_blueprint.response(204)
def delete_account(body: Values) -> None:
    identity = get_current_identity()
    deletion.delete_account_in_app(identity.user, body.get("password", ""), body.get("code"))
    # No business is left to store an idempotent response under.
    identity.business = None
