from marshmallow import Schema, fields

from brushbook.web.fields import Email, Line, Text
from brushbook.web.schemas import ResponseSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200


class EmailRequestSchema(Schema):
    email = Email(required=True)


class NewPasswordSchema(Schema):
    password = Text(MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, required=True)


class SignUpRequestSchema(EmailRequestSchema, NewPasswordSchema):
    pass


class SignInRequestSchema(EmailRequestSchema):
    password = Text(MAX_PASSWORD_LENGTH, required=True)


class CodeRequestSchema(Schema):
    code = Line(required=True)


class PasswordResetRequestSchema(CodeRequestSchema, NewPasswordSchema):
    pass


class RefreshTokenRequestSchema(Schema):
    refresh_token = Line(max_length=2000, required=True)


class PasswordChangeRequestSchema(NewPasswordSchema):
    current_password = Text(MAX_PASSWORD_LENGTH, required=True)


class EmailChangeRequestSchema(EmailRequestSchema):
    """`password` is required if the account has one."""

    password = Text(MAX_PASSWORD_LENGTH)


class AccountDeletionRequestSchema(Schema):
    """Either the current `password` or the `code` of a mailed deletion link."""

    password = Text(MAX_PASSWORD_LENGTH)
    code = Line()


class MailReceiptSchema(ResponseSchema):
    email = fields.String()


class TokenPairSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()


class AccountSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    has_password = fields.Boolean()
    other_session_count = fields.Integer()


class LegalLinksSchema(ResponseSchema):
    privacy_url = fields.String(allow_none=True)
    terms_url = fields.String(allow_none=True)
