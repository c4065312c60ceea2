from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.reminders.models import ReminderSettings
from brushbook.sync.edits import Edit, Values, apply_changes


def get_reminder_settings(business: Business) -> ReminderSettings:
    """Return the stored row, or an unsaved one with the defaults."""
    return db.session.get(ReminderSettings, business.id) or ReminderSettings(id=business.id, business_id=business.id)


def update_reminder_settings(business: Business, changes: Values, edit: Edit) -> ReminderSettings:
    settings = get_reminder_settings(business)
    apply_changes(settings, changes, edit)
    db.session.add(settings)
    return settings
