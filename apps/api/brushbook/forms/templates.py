from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record, get_record_or_404
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError
from brushbook.forms.models import Template, TemplateType
from brushbook.live.changes import record_change
from brushbook.services.models import Service
from brushbook.sync.edits import Edit, Values, apply_changes


def list_templates(business: Business, query: Values) -> Page[Template]:
    statement = select(Template).where(Template.business_id == business.id)
    if "type" in query:
        statement = statement.where(Template.type == query["type"])
    return paginate(statement, (Template.created_at, Template.id), query)


def create_template(business: Business, values: Values) -> Template:
    return add_record(business, Template(**values))


def update_template(template: Template, changes: Values, edit: Edit) -> Template:
    apply_changes(template, changes, edit)
    return template


def delete_template(template: Template) -> None:
    """What was sent from it stays, and services stop asking for it."""
    db.session.delete(template)
    record_change(template.business_id, Service.__tablename__)


def get_template_of_type(
    business: Business, template_id: UUID, template_type: TemplateType, field_name: str
) -> Template:
    template = get_record_or_404(Template, business, template_id)
    if template.type is not template_type:
        raise InvalidFieldError(field_name, f"Must be a template with type={template_type}.")
    return template


def list_required_forms(services: Iterable[Service]) -> Sequence[Template]:
    """Return the intake forms that `services` ask for, each once."""
    form_ids = {service.intake_form_id for service in services if service.intake_form_id}
    if not form_ids:
        return []
    forms = db.session.scalars(select(Template).where(Template.id.in_(form_ids)).order_by(Template.created_at))
    return [form for form in forms if form.fields]
