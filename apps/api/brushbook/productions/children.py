"""Merges a project's crew contacts and attachments."""

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.media.operations import delete_unreferenced_media, reserve_media
from brushbook.productions.models import CrewContact, ProjectAttachment
from brushbook.projects.models import Project
from brushbook.sync.children import merge_children, require_child_fields
from brushbook.sync.edits import Edit, Values

CHILD_NAMES = ("crew_contacts", "attachments")


def merge_project_children(business: Business, project: Project, values: Values, edit: Edit) -> None:
    attachment_changes = values.get("attachments", [])
    for change in attachment_changes:
        if "media_id" in change:
            reserve_media(business, change["media_id"])
    previous_media_ids = [attachment.media_id for attachment in project.attachments]
    merge_children(project.crew_contacts, values.get("crew_contacts", []), edit, _build_contact)
    merge_children(project.attachments, attachment_changes, edit, _build_attachment)
    db.session.flush()
    if attachment_changes:
        delete_unreferenced_media(previous_media_ids)


def _build_contact(values: Values) -> CrewContact:
    require_child_fields(values, "name")
    return CrewContact(**values)


def _build_attachment(values: Values) -> ProjectAttachment:
    require_child_fields(values, "media_id", "name", "file_type")
    return ProjectAttachment(**values)
