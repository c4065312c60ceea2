import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from brushbook.database.session import db
from brushbook.exports import builder
from brushbook.exports.operations import delete_expired_exports
from tests.support.accounts import PASSWORD, download_export, run_export_job, set_password
from tests.support.clients import FULL_PROFILE, list_clients, upload_import
from tests.support.media import create_photo


def list_archive_files(config, artist):
    return list((config.media_directory / artist.business["id"]).rglob("*.zip"))


def run_during_build(monkeypatch, callback):
    """Call `callback` in another thread, and so another transaction, between writing and storing the archive."""
    write_archive = builder.write_archive

    def write_archive_then_call(*arguments):
        write_archive(*arguments)
        with ThreadPoolExecutor() as executor:
            executor.submit(callback).result()

    monkeypatch.setattr(builder, "write_archive", write_archive_then_call)


def test_pending_export_cannot_be_downloaded(artist):
    artist.post("/export")

    assert artist.get("/export/file").json["code"] == "export_not_ready"


def test_repeated_request_returns_the_pending_export(artist):
    assert artist.post("/export").json["id"] == artist.post("/export").json["id"]


def test_export_of_another_business_is_not_found(app, artist, other_artist):
    download_export(app, other_artist)

    assert artist.get("/export/file").status_code == 404


def test_export_holds_no_row_of_another_business(app, artist, other_artist):
    other_artist.create_booking()

    archive = download_export(app, artist)

    row_counts = [len(json.loads(archive.read(f"json/{name}.json"))) for name in ("users", "clients", "booking_items")]
    assert row_counts == [1, 0, 0]


def test_clients_csv_imports_back_unchanged(app, artist, other_artist):
    artist.create_client(**FULL_PROFILE)

    upload_import(other_artist, download_export(app, artist).read("clients.csv").decode())

    assert list_clients(other_artist)[0].items() >= FULL_PROFILE.items()


def test_table_csv_escapes_formulas(app, artist):
    artist.create_service(name="=1+1")

    assert b",'=1+1," in download_export(app, artist).read("csv/services.csv")


def test_client_name_cannot_leave_the_photos_directory(app, artist):
    photo = create_photo(artist, client_id=artist.create_client(name="../../Zoë")["id"])

    assert f"photos/Zoë/{photo['media_id']}.jpg" in download_export(app, artist).namelist()


def test_progress_is_visible_during_the_build(app, artist, monkeypatch):
    exports = []
    run_during_build(monkeypatch, lambda: exports.append(artist.get("/export").json))

    download_export(app, artist)

    assert exports[0]["status"] == "pending"
    assert 0 < exports[0]["progress_percent"] < 100


def test_second_job_run_does_not_build_during_the_first(app, artist, other_artist, monkeypatch):
    artist.post("/export")
    other_artist.post("/export")
    run_during_build(monkeypatch, lambda: run_export_job(app))

    run_export_job(app)

    assert other_artist.get("/export").json["progress_percent"] == 0


def test_account_deleted_during_the_build_leaves_no_archive(app, config, artist, monkeypatch):
    set_password(app, artist)
    artist.post("/export")
    run_during_build(monkeypatch, lambda: artist.post("/account/delete", {"password": PASSWORD}))

    run_export_job(app)

    assert list_archive_files(config, artist) == []


def test_export_fails_after_repeated_errors(app, artist, monkeypatch):
    def raise_disk_error():
        raise OSError("No space left on device")

    artist.post("/export")
    run_during_build(monkeypatch, raise_disk_error)
    for _ in range(builder.MAX_ATTEMPT_COUNT):
        with pytest.raises(OSError, match="No space"):
            run_export_job(app)

    run_export_job(app)

    assert artist.get("/export").json["status"] == "failed"


def test_new_export_replaces_the_previous_file(app, config, artist):
    download_export(app, artist)

    download_export(app, artist)

    assert len(list_archive_files(config, artist)) == 1


def test_archive_is_deleted_after_seven_days(app, config, artist, clock):
    download_export(app, artist)
    clock.shift(timedelta(days=7, minutes=1))

    with app.app_context():
        delete_expired_exports()
        db.session.commit()

    assert list_archive_files(config, artist) == []
