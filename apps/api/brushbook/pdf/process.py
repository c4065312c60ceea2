"""Runs WeasyPrint in a child process.

Layout is pure Python, so in a server process a long PDF would hold the interpreter lock against every other request.
The child is a plain subprocess because `multiprocessing` cannot start one inside a Celery worker.
"""

import pickle
import sys
from pathlib import Path
from subprocess import PIPE, Popen
from threading import RLock

CONVERTER_PATH = Path(__file__).parent / "converter.py"


class PdfProcess:
    def __init__(self) -> None:
        self._lock = RLock()
        self._child: Popen[bytes] | None = None

    def start(self) -> Popen[bytes]:
        """Return the child, starting one unless it is running. It takes about a second to load."""
        with self._lock:
            if self._child is None or self._child.poll() is not None:
                self._child = Popen([sys.executable, "-P", CONVERTER_PATH], stdin=PIPE, stdout=PIPE)
            return self._child

    def convert_html(self, html: str) -> bytes:
        with self._lock:
            child = self.start()
            assert child.stdin is not None
            assert child.stdout is not None
            try:
                pickle.dump(html, child.stdin)
                child.stdin.flush()
                content: bytes = pickle.load(child.stdout)
            except BaseException:
                # An unread answer would be returned to the next caller.
                child.kill()
                child.wait()
                raise
            return content


pdf_process = PdfProcess()
