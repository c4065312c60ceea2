"""Merges the child rows that a create or a PATCH lists."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from brushbook.database.base import ChildRecord
from brushbook.database.session import db
from brushbook.errors import ConflictError, NotFoundError, UnprocessableError
from brushbook.sync.edits import Edit, Values, apply_changes

MAX_CHILD_COUNT = 200

ChildT = TypeVar("ChildT", bound=ChildRecord)


def merge_children(
    children: list[ChildT], changes: Sequence[Values], edit: Edit, build_child: Callable[[Values], ChildT]
) -> None:
    """Update, delete or append one child per entry of `changes`; children that are not listed stay."""
    for change in changes:
        values = {name: value for name, value in change.items() if name != "deleted"}
        child = next((child for child in children if child.id == values.get("id")), None)
        if change.get("deleted"):
            if child is not None:
                children.remove(child)
        elif child is not None:
            del values["id"]
            apply_changes(child, values, edit)
        else:
            values.setdefault("sort", max((child.sort + 1 for child in children), default=0))
            children.append(_check_new_child(build_child(values), values))
    if len(children) > MAX_CHILD_COUNT:
        raise UnprocessableError("limit_exceeded", f"child_count={len(children)} exceeds {MAX_CHILD_COUNT}")
    children.sort(key=lambda child: child.sort)


def require_child_fields(values: Values, *field_names: str) -> None:
    """Reject a partial change to a child that does not exist, which means that another device deleted it."""
    missing_names = [name for name in field_names if values.get(name) is None]
    if not missing_names:
        return
    message = f"A new child row needs {', '.join(missing_names)}"
    if "id" in values:
        raise ConflictError("child_not_found", f"Child row id={values['id']} does not exist. {message}")
    raise UnprocessableError("validation_failed", message, {"fields": {name: ["Required."] for name in missing_names}})


def _check_new_child(child: ChildT, values: Values) -> ChildT:
    if "id" in values and db.session.get(type(child), child.id) is not None:
        raise NotFoundError(f"{type(child).__name__} id={child.id} does not exist in this record")
    return child
