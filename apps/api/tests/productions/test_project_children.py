from uuid import uuid4

from tests.support.bridal import create_project
from tests.support.media import upload_image


def make_attachment(media_id):
    return {"media_id": media_id, "name": "Call sheet", "file_type": "image"}


def test_contacts_added_on_two_devices_both_survive(artist):
    path = f"/projects/{create_project(artist)['id']}"

    artist.patch(path, {"crew_contacts": [{"id": str(uuid4()), "name": "Theo Marsh", "role": "1st AD"}]})
    artist.patch(path, {"crew_contacts": [{"id": str(uuid4()), "name": "Ruth Adeyemi"}]})

    assert [contact["name"] for contact in artist.get(path).json["crew_contacts"]] == ["Theo Marsh", "Ruth Adeyemi"]


def test_attachment_may_arrive_before_its_upload(artist):
    media_id = str(uuid4())
    project = create_project(artist, attachments=[make_attachment(media_id)])

    upload_image(artist, id=media_id)

    assert artist.get(f"/media/{project['attachments'][0]['media_id']}").status_code == 200


def test_removing_an_attachment_deletes_its_file(artist):
    media_id = upload_image(artist)["media_id"]
    project = create_project(artist, attachments=[make_attachment(media_id)])

    removal = {"id": project["attachments"][0]["id"], "deleted": True}
    artist.patch(f"/projects/{project['id']}", {"attachments": [removal]})

    assert artist.get(f"/media/{media_id}").status_code == 404
