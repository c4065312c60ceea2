from sqlalchemy import func, select

from brushbook.businesses.models import Business
from brushbook.database.pagination import Page, paginate
from brushbook.database.records import add_record
from brushbook.database.session import db
from brushbook.errors import InvalidFieldError
from brushbook.forms.models import TemplateType
from brushbook.forms.templates import get_template_of_type
from brushbook.services.models import DepositType, PriceType, Service
from brushbook.sync.edits import Edit, Values, apply_changes

SERVICE_ORDER = (Service.sort, Service.created_at, Service.id)


def list_services(business: Business, query: Values) -> Page[Service]:
    return paginate(select(Service).where(Service.business_id == business.id), SERVICE_ORDER, query)


def create_service(business: Business, values: Values) -> Service:
    _validate_intake_form(business, values)
    next_sort = db.session.scalar(select(func.max(Service.sort) + 1).where(Service.business_id == business.id))
    service = Service(**{"sort": next_sort or 0, **values})
    _validate_pricing(service)
    return add_record(business, service)


def update_service(service: Service, changes: Values, edit: Edit) -> Service:
    _validate_intake_form(db.session.get_one(Business, service.business_id), changes)
    apply_changes(service, changes, edit)
    _validate_pricing(service)
    return service


def delete_service(service: Service) -> None:
    db.session.delete(service)


def _validate_intake_form(business: Business, values: Values) -> None:
    if values.get("intake_form_id"):
        get_template_of_type(business, values["intake_form_id"], TemplateType.INTAKE, "intake_form_id")


def _validate_pricing(service: Service) -> None:
    if service.price_type is PriceType.FIXED and service.price_cents is None:
        raise InvalidFieldError("price_cents", "Required when price_type=fixed.")
    if service.deposit_type is DepositType.PERCENT and not 1 <= service.deposit_value <= 100:
        raise InvalidFieldError("deposit_value", "Must be from 1 to 100 when deposit_type=percent.")
    if service.deposit_type is DepositType.FIXED and service.deposit_value == 0:
        raise InvalidFieldError("deposit_value", "Must be above 0 when deposit_type=fixed.")
