import os
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.support.network import find_free_port

API_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_S = 120


@contextmanager
def run_gunicorn(entry_point, environ, *arguments):
    """Serve a production entry point on a free loopback port and yield its URL."""
    address = f"127.0.0.1:{find_free_port()}"
    command = [sys.executable, "-m", "gunicorn", "--bind", address, "--graceful-timeout", "1", *arguments, entry_point]
    process = subprocess.Popen(command, cwd=API_DIRECTORY, env={**os.environ, **environ})
    try:
        wait_until_healthy(f"http://{address}")
        yield f"http://{address}"
    finally:
        process.terminate()
        process.wait()


def wait_until_healthy(url):
    deadline = time.monotonic() + START_TIMEOUT_S
    while time.monotonic() < deadline:
        try:
            return requests.get(f"{url}/health", timeout=START_TIMEOUT_S).raise_for_status()
        except requests.ConnectionError:
            time.sleep(0.1)
    raise TimeoutError(f"url={url} did not answer within {START_TIMEOUT_S} s")
