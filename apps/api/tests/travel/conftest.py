import pytest

from tests.support.public_page import PublicPage


@pytest.fixture
def page(artist, visitor):
    return PublicPage(artist, visitor)
