import shutil
import tempfile
from datetime import datetime
from pathlib import Path
from typing import IO, BinaryIO, Protocol


class Storage(Protocol):
    """Files addressed by slash-separated keys that the server builds from ids."""

    def save_file(self, key: str, content: IO[bytes]) -> None: ...

    def open_file(self, key: str) -> BinaryIO: ...

    def delete_prefix(self, prefix: str) -> None: ...

    def list_names(self, prefix: str, modified_before: datetime) -> list[str]:
        """Return the key segments that follow `prefix`."""


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, key: str, content: IO[bytes]) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        # Rename a complete file into position, so that a failed write leaves no partial file.
        with tempfile.TemporaryDirectory(dir=path.parent) as staging_directory:
            staged_path = Path(staging_directory) / path.name
            with staged_path.open("wb") as staged_file:
                shutil.copyfileobj(content, staged_file)
            staged_path.replace(path)

    def open_file(self, key: str) -> BinaryIO:
        return (self._root_directory / key).open("rb")

    def delete_prefix(self, prefix: str) -> None:
        directory = self._root_directory / prefix
        if directory.exists():
            shutil.rmtree(directory)

    def list_names(self, prefix: str, modified_before: datetime) -> list[str]:
        paths = (self._root_directory / prefix).glob("*")
        return [path.name for path in paths if path.stat().st_mtime < modified_before.timestamp()]
