from brushbook.reminders import schemas, settings
from brushbook.reminders.models import ReminderSettings
from brushbook.reminders.previews import build_previews
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business, get_current_edit

blueprint = ArtistBlueprint("reminders", __name__)


@blueprint.get("/reminder-settings")
@blueprint.response(200, schemas.ReminderSettingsSchema)
def get_reminder_settings() -> ReminderSettings:
    return settings.get_reminder_settings(get_current_business())


@blueprint.patch("/reminder-settings")
@blueprint.arguments(schemas.ReminderSettingsUpdateSchema)
@blueprint.response(200, schemas.ReminderSettingsSchema)
def update_reminder_settings(changes: Values) -> ReminderSettings:
    return settings.update_reminder_settings(get_current_business(), changes, get_current_edit())


@blueprint.get("/reminder-previews")
@blueprint.response(200, schemas.ReminderPreviewListSchema)
def list_reminder_previews() -> Values:
    return {"items": build_previews(get_current_business())}
