"""The routes under /dev, which only the dev server has."""

from dataclasses import asdict
from random import Random

from flask import Blueprint, Response, jsonify, make_response, render_template, request
from sqlalchemy import text

from brushbook.database.session import db
from brushbook_dev.accounts import DEV_PASSWORD, create_verified_user
from brushbook_dev.demo import create_demo
from brushbook_dev.demo.context import Demo
from brushbook_dev.demo.long_names import use_long_names
from brushbook_dev.generated_data import LARGE_SIZE, generate_dataset
from brushbook_dev.mailbox import FileMailer

MAILBOX_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src * data:"


def create_dev_blueprint(mailer: FileMailer) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")

    @blueprint.get("/mailbox")
    def show_mailbox() -> Response:
        recipient = request.args.get("to", "")
        mails = mailer.list_mail(recipient)
        if request.accept_mimetypes.best_match(["application/json", "text/html"]) != "text/html":
            return jsonify(items=[asdict(mail) for mail in mails])
        page = render_template("mailbox.html", recipient=recipient, mails=mails)
        return make_response(page, {"Content-Security-Policy": MAILBOX_POLICY})

    @blueprint.post("/accounts")
    def create_account() -> tuple[Response, int]:
        user = create_verified_user(request.get_json()["email"])
        return jsonify(email=user.email, password=DEV_PASSWORD), 201

    @blueprint.post("/demo")
    def create_demo_copy() -> tuple[Response, int]:
        return _describe_demo(create_demo()), 201

    @blueprint.post("/demo/long-names")
    def create_long_name_demo_copy() -> tuple[Response, int]:
        with use_long_names():
            return _describe_demo(create_demo()), 201

    @blueprint.post("/large-account")
    def create_large_account() -> tuple[Response, int]:
        business = generate_dataset(LARGE_SIZE, Random()).business
        db.session.execute(text("ANALYZE"))
        return jsonify(email=business.owner.email, password=DEV_PASSWORD, record_ids={}), 201

    return blueprint


def _describe_demo(demo: Demo) -> Response:
    return jsonify(email=demo.business.owner.email, password=DEV_PASSWORD, record_ids=demo.get_record_ids())
