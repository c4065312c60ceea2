import json
from pathlib import Path
from secrets import token_hex
from typing import Any
from urllib.parse import quote

StripeObject = dict[str, Any]


class ObjectStore:
    """One JSON file per object, so that the demo's payments outlive a restart."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def find_object(self, key: str) -> StripeObject | None:
        path = self._get_path(key)
        return json.loads(path.read_text()) if path.exists() else None

    def save_object(self, key: str, values: StripeObject) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._directory / f"{token_hex(8)}.tmp"
        temporary_path.write_text(json.dumps(values))
        temporary_path.replace(self._get_path(key))

    def _get_path(self, key: str) -> Path:
        return self._directory / f"{quote(key, safe='')}.json"
