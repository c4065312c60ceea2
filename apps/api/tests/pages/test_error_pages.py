import re

import pytest
from sqlalchemy.exc import OperationalError

from brushbook.public import catalog

# Chrome's header. Werkzeug sorts its last entry first, because that one has a parameter.
BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8,application/signed-exchange;v=b3;q=0.7"}


def test_unknown_path_is_a_page_for_a_browser(visitor):
    response = visitor.get("/unknown", headers=BROWSER_HEADERS)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_static_file_is_cached_under_its_content_hash(visitor):
    page = visitor.get("/unknown", headers=BROWSER_HEADERS)

    response = visitor.get(re.search(r"/static/base\.css\?v=\w+", page.text).group())

    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize(
    ("error", "expected_status"), [(RuntimeError(), 500), (OperationalError(None, None, OSError()), 503)]
)
def test_server_failure_is_a_page(visitor, monkeypatch, error, expected_status):
    def raise_error(_slug):
        raise error

    monkeypatch.setattr(catalog, "get_published_business", raise_error)

    response = visitor.get("/book/maren")

    assert (response.status_code, response.mimetype) == (expected_status, "text/html")
    assert "style-src 'self' 'sha256-" in response.headers["Content-Security-Policy"]
