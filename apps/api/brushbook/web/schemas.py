"""Base schemas. A resource declares its editable fields once, in `<Name>UpdateSchema`, and extends that."""

from typing import Any, ClassVar

from marshmallow import Schema, ValidationError, fields, validate

from brushbook.database.base import Base
from brushbook.sync.children import MAX_CHILD_COUNT
from brushbook.web.fields import Instant, Integer, Line, Sort

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class ResponseSchema(Schema):
    """Every field of a response is present, so the generated types have no optional properties."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Read a model's attribute directly. The general lookup is slow for the thousands of values in a list."""
        if isinstance(obj, Base) and "." not in attr:
            return getattr(obj, attr, default)
        return super().get_attribute(obj, attr, default)


class RecordSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    updated_at = Instant()


class CreateSchema(Schema):
    """Adds the optional device-made id and makes `required_names` mandatory. Defaults are in the model."""

    required_names: ClassVar[tuple[str, ...]] = ()

    id = fields.UUID()

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.required = field_obj.required or field_name in self.required_names


class ChildSchema(ResponseSchema):
    id = fields.UUID()
    sort = Sort()


class ChildChangeSchema(Schema):
    id = fields.UUID()
    sort = Sort()
    deleted = fields.Boolean()


class ChildChanges(fields.List[Any]):
    """The children that a write adds, changes or deletes."""

    def __init__(self, schema: type[ChildChangeSchema], **kwargs: Any) -> None:
        # One write may delete every child and add as many.
        self.max_length = 2 * MAX_CHILD_COUNT
        super().__init__(fields.Nested(schema), validate=validate.Length(max=self.max_length), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_length:
            raise ValidationError(f"A record holds at most {MAX_CHILD_COUNT} rows.")
        return super()._deserialize(value, attr, data, **kwargs)


class PageQuerySchema(Schema):
    limit = Integer(1, MAX_PAGE_SIZE, strict=False, load_default=DEFAULT_PAGE_SIZE)
    cursor = Line(max_length=4000)


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    details = fields.Dict(keys=fields.String())
