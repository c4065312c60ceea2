from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.media import create_photo, create_portfolio_item, upload_image
from tests.support.public_page import PublicPage, list_elements


@pytest.fixture
def page(artist, visitor):
    return PublicPage(artist, visitor)


def list_public_items(page):
    return page.visitor.get(page.api_path).json["portfolio"]


def list_look_paths(response):
    return [link["href"] for link in list_elements(response, "a") if "/portfolio/" in link["href"]]


def set_public(artist, item, is_public):
    artist.patch(f"/portfolio-items/{item['id']}", {"public": is_public})


@pytest.mark.parametrize("path_template", ["/public/{slug}", "/book/{slug}", "/book/{slug}/portfolio"])
def test_only_public_items_are_shown(artist, page, path_template):
    create_portfolio_item(artist, caption="Shown look", public=True)
    create_portfolio_item(artist, caption="Private look")

    text = page.visitor.get(path_template.format(**artist.business)).text

    assert "Shown look" in text
    assert "Private look" not in text


def test_public_image_needs_no_token(artist, page):
    create_portfolio_item(artist, public=True)

    assert page.visitor.get(list_public_items(page)[0]["image"]["url"]).mimetype == "image/jpeg"


def test_original_has_no_public_url(artist, page):
    create_portfolio_item(artist, public=True)
    url = list_public_items(page)[0]["image"]["url"]

    assert page.visitor.get(url.replace("rendition=large", "rendition=original")).status_code == 422


def test_making_an_item_private_ends_its_urls(artist, page):
    item = create_portfolio_item(artist, public=True)
    urls = [list_public_items(page)[0]["image"]["url"], *list_look_paths(page.visitor.get(page.path))]

    set_public(artist, item, False)

    assert [page.visitor.get(url).status_code for url in urls] == [404, 404]


def test_publishing_again_does_not_revive_the_old_url(artist, page):
    item = create_portfolio_item(artist, public=True)
    old_url = list_public_items(page)[0]["image"]["url"]

    set_public(artist, item, False)
    set_public(artist, item, True)

    assert page.visitor.get(old_url).status_code == 404


def test_embargo_ends_at_midnight_in_the_business_time_zone(artist, page, clock):
    create_portfolio_item(artist, public=True, embargo_date="2027-06-05")

    clock.move_to(datetime(2027, 6, 5, 3, 59, tzinfo=UTC))
    count_before = len(list_public_items(page))
    clock.move_to(datetime(2027, 6, 5, 4, 0, tzinfo=UTC))

    assert (count_before, len(list_public_items(page))) == (0, 1)


def test_embargo_refuses_the_image_url(artist, page):
    item = create_portfolio_item(artist, public=True)
    url = list_public_items(page)[0]["image"]["url"]

    artist.patch(f"/portfolio-items/{item['id']}", {"embargo_date": "2027-07-01"})

    assert page.visitor.get(url).status_code == 404


def test_item_is_hidden_until_its_upload_arrives(artist, page):
    photo = create_photo(artist, media_id=str(uuid4()), upload_pending=True)

    create_portfolio_item(artist, photo_id=photo["id"], public=True)

    assert list_public_items(page) == []


def test_no_public_response_names_the_client_or_a_record(artist, page):
    client = artist.create_client(name="Zephyrine Marker", photo_consent=True)
    before, after = (create_photo(artist, client_id=client["id"]) for _ in range(2))
    item = create_portfolio_item(artist, photo_id=after["id"], pair_photo_id=before["id"], public=True)
    public_item = list_public_items(page)[0]
    urls = [page.api_path, page.path, f"{page.path}/portfolio", *list_look_paths(page.visitor.get(page.path))]
    urls += [public_item["image"]["url"], public_item["before_image"]["url"]]

    responses = [page.visitor.get(url) for url in urls]

    content = "".join(f"{response.headers}{response.data}" for response in responses)
    secrets = ["Zephyrine", client["id"], item["id"], before["id"], after["id"], before["media_id"], after["media_id"]]
    assert {response.status_code for response in responses} == {200}
    assert [secret for secret in secrets if secret in content] == []


def test_category_filters_the_gallery(artist, page):
    create_portfolio_item(artist, category="Hair & makeup", public=True)
    create_portfolio_item(artist, category="Bridal", public=True)

    response = page.visitor.get(f"{page.path}/portfolio", query_string={"category": "Hair & makeup"})

    assert len(list_look_paths(response)) == 1


def test_caption_stays_text(artist, page):
    create_portfolio_item(artist, caption='"><b>x</b>', category='"><b>x</b>', credits="<b>x</b>", public=True)
    paths = [page.path, f"{page.path}/portfolio", *list_look_paths(page.visitor.get(page.path))]

    assert [path for path in paths if list_elements(page.visitor.get(path), "b")] == []


def test_link_preview_uses_the_first_public_look(artist, page):
    create_portfolio_item(artist, public=True, sort=2)
    create_portfolio_item(artist, public=True, sort=1)
    create_portfolio_item(artist, sort=0)
    expected_url = list_public_items(page)[0]["image"]["url"].replace("large", "medium")

    meta_elements = list_elements(page.visitor.get(page.path), "meta")

    assert {"property": "og:image", "content": expected_url} in meta_elements


def test_gallery_of_an_unpublished_page_is_404(artist, visitor):
    assert visitor.get(f"/book/{artist.business['slug']}/portfolio").status_code == 404


def test_page_header_shows_the_logo(artist, page):
    logo_url = artist.patch("/business", {"logo_media_id": upload_image(artist)["media_id"]}).json["logo_url"]

    [logo] = list_elements(page.visitor.get(page.path), "img")

    assert logo_url.endswith(logo["src"])
