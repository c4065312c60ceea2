from brushbook.businesses.models import Business
from brushbook.database.records import get_record_or_404
from brushbook.database.session import db
from brushbook.party.models import BridalSettings
from brushbook.services.models import Service
from brushbook.sync.edits import Edit, Values, apply_changes


def get_bridal_settings(business: Business) -> BridalSettings:
    """Return the stored row, or an unsaved one with the defaults."""
    return db.session.get(BridalSettings, business.id) or BridalSettings(id=business.id, business_id=business.id)


def update_bridal_settings(business: Business, changes: Values, edit: Edit) -> BridalSettings:
    for name in ("bride_service_id", "party_service_id"):
        if changes.get(name):
            get_record_or_404(Service, business, changes[name])
    settings = get_bridal_settings(business)
    apply_changes(settings, changes, edit)
    db.session.add(settings)
    return settings
