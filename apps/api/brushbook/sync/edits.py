"""Per-field last write wins."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from brushbook.clock import get_now
from brushbook.database.base import EditableRecord

Values = dict[str, Any]


@dataclass(frozen=True)
class Edit:
    """When an edit was made, on the server's clock, and on which device."""

    made_at: datetime = field(default_factory=get_now)
    device_id: str | None = None


def apply_changes(record: EditableRecord, changes: Mapping[str, Any], edit: Edit) -> set[str]:
    """Set each field of `changes` that has no later edit, and return the names of the fields that were set."""
    versions = dict(record.field_versions)
    timestamp = edit.made_at.timestamp()
    applied_names = set()
    for name, value in changes.items():
        last_timestamp, last_device_id = versions.get(name, (0, None))
        # A device sends its edits in order, but network latency can invert their timestamps.
        is_same_device = edit.device_id is not None and edit.device_id == last_device_id
        if timestamp >= last_timestamp or is_same_device:
            setattr(record, name, value)
            versions[name] = (max(timestamp, last_timestamp), edit.device_id)
            applied_names.add(name)
    record.field_versions = versions
    record.updated_at = get_now()
    return applied_names
