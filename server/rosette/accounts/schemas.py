from typing import Any

from marshmallow import fields, post_load, validate

from rosette.accounts.codes import CODE_LENGTH
from rosette.accounts.recovery import RecoveryOutcome
from rosette.billing.schemas import EntitlementSchema, UsageSchema
from rosette.market.schemas import create_currency_field
from rosette.schemas import (
    RequestSchema,
    ResponseSchema,
    create_enum_field,
    describe_field,
    match_pattern,
)


class SessionRequestSchema(RequestSchema):
    device_secret = fields.String(
        required=True,
        validate=match_pattern("[A-Za-z0-9_-]{43,128}"),
        metadata=describe_field("At least 256 random bits, as hex or base64url."),
    )


class AccountSchema(ResponseSchema):
    id = fields.String()
    display_currency = fields.String()
    recovery_email = fields.String(allow_none=True)
    created_at = fields.DateTime()
    device_count = fields.Integer()
    entitlement = fields.Nested(EntitlementSchema)
    usage = fields.Nested(UsageSchema)


class SessionSchema(ResponseSchema):
    token = fields.String()
    account = fields.Nested(AccountSchema)


class AccountUpdateSchema(RequestSchema):
    display_currency = create_currency_field(required=True)


class RecoveryCodeRequestSchema(RequestSchema):
    email = fields.Email(
        required=True,
        # Printable ASCII without the characters that delimit addresses in a mail header.
        validate=[validate.Length(max=254), match_pattern("[A-Za-z0-9.!#$%&'*+/=?^_`{|}~@-]+")],
    )

    @post_load
    def normalize_email(self, data: dict[str, str], **_options: Any) -> dict[str, str]:
        return data | {"email": data["email"].lower()}


class RecoveryVerificationSchema(RecoveryCodeRequestSchema):
    code = fields.String(required=True, validate=match_pattern(f"[0-9]{{{CODE_LENGTH}}}"))


class RecoveryResultSchema(ResponseSchema):
    outcome = create_enum_field(
        RecoveryOutcome, metadata=describe_field("`restored` when another account was merged in.")
    )
    account = fields.Nested(AccountSchema)
