from flask_smorest.fields import Upload
from marshmallow import Schema, fields
from webargs.fields import DelimitedList

from brushbook.clients.importing.fields import ImportField
from brushbook.clients.importing.operations import SkipReason
from brushbook.clients.importing.rows import RowWarning
from brushbook.web.fields import Choice
from brushbook.web.schemas import ResponseSchema


class ClientImportFileSchema(Schema):
    file = Upload(required=True)


class ClientImportQuerySchema(Schema):
    dry_run = fields.Boolean(load_default=False)
    mapping = DelimitedList(
        Choice(ImportField), metadata={"description": "One field per column. Omit it to have the columns detected."}
    )


class ImportColumnSchema(ResponseSchema):
    header = fields.String()
    sample = fields.String()
    field = Choice(ImportField)


class ImportedClientSchema(ResponseSchema):
    name = fields.String()
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    allergies = fields.String()


class SkippedRowSchema(ResponseSchema):
    row_number = fields.Integer()
    label = fields.String()
    reason = Choice(SkipReason)


class ImportWarningSchema(ResponseSchema):
    row_number = fields.Integer()
    label = fields.String()
    reason = Choice(RowWarning)


class ImportReportSchema(ResponseSchema):
    columns = fields.List(fields.Nested(ImportColumnSchema))
    row_count = fields.Integer()
    imported_count = fields.Integer()
    remaining_capacity = fields.Integer(allow_none=True)
    sample_clients = fields.List(fields.Nested(ImportedClientSchema))
    skipped_rows = fields.List(fields.Nested(SkippedRowSchema))
    warnings = fields.List(fields.Nested(ImportWarningSchema))
