import re

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


def test_unknown_path_is_a_page_for_a_browser(visitor):
    response = visitor.get("/unknown", headers=BROWSER_HEADERS)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_static_file_is_cached_under_its_content_hash(visitor):
    page = visitor.get("/unknown", headers=BROWSER_HEADERS)

    response = visitor.get(re.search(r"/static/base\.css\?v=\w+", page.text).group())

    assert "immutable" in response.headers["Cache-Control"]
