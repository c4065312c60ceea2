import os
import tempfile
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from fault_tests.api_client import PublishedArtist
from fault_tests.deployment import Deployment


@pytest.fixture(scope="session")
def deployment():
    if os.geteuid() != 0:
        pytest.exit("The fault tests mount a small tmpfs and start PostgreSQL as its user, so they need root on Linux")
    with ExitStack() as stack:
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        directory.chmod(0o755)
        yield Deployment(directory, stack)


@pytest.fixture
def artist(deployment):
    return PublishedArtist(deployment)


@pytest.fixture
def first_slot():
    return datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(days=3)
