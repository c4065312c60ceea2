"""Passwords, second devices and exports for the account tests."""

import io
from zipfile import ZipFile

from brushbook.accounts.operations import find_user
from brushbook.accounts.passwords import hash_password
from brushbook.database.session import db
from brushbook.exports.builder import build_pending_export

PASSWORD = "correct horse"


def set_password(app, artist):
    with app.app_context():
        find_user(artist.email).password_hash = hash_password(PASSWORD)
        db.session.commit()


def sign_in(visitor, email, password=PASSWORD):
    return visitor.post("/auth/signin", json={"email": email, "password": password})


def run_export_job(app):
    with app.app_context():
        build_pending_export()
        db.session.commit()


def download_export(app, artist):
    artist.post("/export")
    run_export_job(app)
    with artist.get("/export/file") as response:
        return ZipFile(io.BytesIO(response.data))
