"""A starter contract and intake form for each type of work. The wording is in starters.toml."""

import tomllib
from functools import cache
from pathlib import Path

from brushbook.businesses.models import WorkType
from brushbook.forms.schemas import TemplateCreateSchema
from brushbook.sync.edits import Values

STARTERS_PATH = Path(__file__).with_suffix(".toml")


@cache
def load_starters() -> list[Values]:
    content = tomllib.loads(STARTERS_PATH.read_text(encoding="utf-8"))
    return [
        _build_starter(WorkType(work_type), template_type, values, content["questions"])
        for work_type, values_by_type in content["starters"].items()
        for template_type, values in values_by_type.items()
    ]


def _build_starter(work_type: WorkType, template_type: str, values: Values, questions: Values) -> Values:
    fields = [{"id": name, **questions[name]} for name in values.get("questions", [])]
    body = {"type": template_type, "title": values["title"], "body": values.get("body", "").strip(), "fields": fields}
    return {**TemplateCreateSchema().load(body), "id": f"{work_type}-{template_type}", "work_type": work_type}
