import pytest

from tests.support.accounts import set_password


@pytest.fixture
def password_artist(app, artist):
    set_password(app, artist)
    return artist
