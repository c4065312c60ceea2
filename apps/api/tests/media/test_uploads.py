import errno
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image

from brushbook.businesses.models import Business
from brushbook.database.session import db
from brushbook.media.cleanup import delete_orphaned_files, delete_orphaned_media
from brushbook.media.files import get_media_root_prefix
from brushbook.media.operations import delete_unreferenced_media
from brushbook.notifications.content import MailContent, build_client_mail
from tests.support.artist import Artist
from tests.support.media import create_photo, download_image, encode_image, list_stored_files, post_file, upload_image


def run_job(app, job):
    with app.app_context():
        job()
        db.session.commit()


def test_retry_with_the_same_id_returns_the_first_answer(artist):
    media_id = str(uuid4())

    assert upload_image(artist, id=media_id) == upload_image(artist, id=media_id)


def test_retry_with_the_same_idempotency_key_returns_the_first_answer(artist):
    headers = {"Idempotency-Key": "upload-1"}

    assert upload_image(artist, headers=headers) == upload_image(artist, headers=headers)


def test_same_id_with_another_file_is_refused(artist):
    media_id = upload_image(artist)["media_id"]

    response = post_file(artist, encode_image(Image.new("RGB", (8, 8))), id=media_id)

    assert response.json["code"] == "idempotency_key_reused"


def test_upload_to_another_business_id_is_404(artist, other_artist):
    assert post_file(other_artist, encode_image(), id=upload_image(artist)["media_id"]).status_code == 404


def test_upload_without_a_file_names_the_field(artist):
    assert "file" in artist.post("/media", {}).json["details"]["fields"]


def test_download_requires_a_token(artist, visitor):
    assert visitor.get(upload_image(artist)["url"]).status_code == 401


def test_full_disk_is_retryable_and_leaves_no_files(artist, adapters, config, monkeypatch):
    save_file = adapters.storage.save_file

    def fail_on_thumbnail(key, content):
        if key.endswith("thumbnail"):
            raise OSError(errno.ENOSPC, "No space left on device")
        save_file(key, content)

    monkeypatch.setattr(adapters.storage, "save_file", fail_on_thumbnail)

    response = post_file(artist, encode_image())

    assert (response.status_code, response.json["code"]) == (503, "storage_full")
    assert list_stored_files(config, artist) == []


def test_delete_removes_the_files_and_the_photo(artist, config):
    photo = create_photo(artist)

    artist.delete(f"/media/{photo['media_id']}")

    assert list_stored_files(config, artist) == []
    assert artist.get("/photos").json["items"] == []


def test_rolled_back_deletion_keeps_the_files(app, artist):
    media = upload_image(artist)

    with app.app_context():
        delete_unreferenced_media([UUID(media["media_id"])])
        db.session.rollback()
        db.session.commit()

    assert artist.get(media["url"]).status_code == 200


def test_sweep_deletes_only_old_unreferenced_media(app, artist, clock):
    orphan, photo, logo = upload_image(artist), create_photo(artist), upload_image(artist)
    artist.patch("/business", {"logo_media_id": logo["media_id"]})
    clock.shift(timedelta(days=8))
    artist.sign_in()
    recent = upload_image(artist)

    run_job(app, delete_orphaned_media)

    assert [artist.get(media["url"]).status_code for media in (orphan, photo, logo, recent)] == [404, 200, 200, 200]


def test_sweep_deletes_files_that_have_no_row(app, artist, adapters, config, clock):
    upload_image(artist)
    expected_paths = list_stored_files(config, artist)
    adapters.storage.save_file(f"{get_media_root_prefix(artist.business['id'])}/{uuid4()}/original", BytesIO(b"x"))
    clock.move_to(expected_paths[0].stat().st_mtime + timedelta(hours=2).total_seconds())

    run_job(app, delete_orphaned_files)

    assert list_stored_files(config, artist) == expected_paths


def test_logo_is_public_and_keeps_its_transparency(artist, visitor):
    media = upload_image(artist, encode_image(Image.new("RGBA", (40, 40), (200, 0, 0, 0)), "PNG"))

    business = artist.patch("/business", {"logo_media_id": media["media_id"]}).json

    assert download_image(visitor, business["logo_url"]).getpixel((0, 0))[3] == 0


def test_logo_url_is_null_until_the_upload_arrives(artist):
    media_id = str(uuid4())
    assert artist.patch("/business", {"logo_media_id": media_id}).json["logo_url"] is None

    upload_image(artist, id=media_id)

    assert artist.get("/business").json["logo_url"] is not None


def test_removing_the_logo_ends_its_url(artist, visitor):
    logo_url = artist.patch("/business", {"logo_media_id": upload_image(artist)["media_id"]}).json["logo_url"]

    artist.patch("/business", {"logo_media_id": None})

    assert visitor.get(logo_url).status_code == 404


def test_new_business_may_name_a_logo_that_is_uploaded_afterwards(app):
    artist = Artist(app)
    business = artist.create_business(logo_media_id=str(uuid4()))

    upload_image(artist, id=business["logo_media_id"])

    assert artist.get("/business").json["logo_url"] is not None


def test_new_business_with_the_logo_of_another_business_is_404(app, artist):
    body = {"name": "Other", "slug": "other", "country": "US", "currency": "USD", "timezone": "UTC"}

    response = Artist(app).post("/business", {**body, "logo_media_id": upload_image(artist)["media_id"]})

    assert response.status_code == 404


def test_client_mail_shows_the_logo(app, artist):
    logo_url = artist.patch("/business", {"logo_media_id": upload_image(artist)["media_id"]}).json["logo_url"]

    with app.app_context():
        business = db.session.get(Business, UUID(artist.business["id"]))
        mail = build_client_mail(business, "dana@example.com", MailContent(subject="Hi", heading="Hi", paragraphs=[]))

    assert f'src="{logo_url}"' in mail.html
