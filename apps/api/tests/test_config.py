import pytest

from brushbook.config import ConfigError, load_config


def test_missing_variables_are_named(environ):
    with pytest.raises(ConfigError, match="SECRET_KEY, MAIL_SERVER"):
        load_config({**environ, "SECRET_KEY": "", "MAIL_SERVER": ""})


def test_short_secret_key_is_refused(environ):
    with pytest.raises(ConfigError, match="at least 32"):
        load_config({**environ, "SECRET_KEY": "secret"})
