from tests.support.clients import fill_client_limit, list_clients, upgrade_to_pro, upload_import

TWO_CLIENTS = "Name,Email\nDana Reyes,dana@example.com\nZoë Müller,\n"


def test_dry_run_stores_nothing(artist):
    report = upload_import(artist, TWO_CLIENTS, dry_run=True).json

    assert (report["imported_count"], list_clients(artist)) == (2, [])


def test_preview_describes_each_column(artist):
    columns = upload_import(artist, "Name,Loyalty\nDana,Gold", dry_run=True).json["columns"]

    assert columns == [
        {"header": "Name", "sample": "Dana", "field": "name"},
        {"header": "Loyalty", "sample": "Gold", "field": "ignore"},
    ]


def test_mapping_overrides_the_detected_columns(artist):
    upload_import(artist, "Name,Notes\nDana,Latex", mapping="name,allergies")

    assert list_clients(artist)[0]["allergies"] == "Latex"


def test_mapping_of_the_wrong_length_returns_422(artist):
    assert upload_import(artist, TWO_CLIENTS, mapping="name").status_code == 422


def test_importing_twice_adds_nothing(artist):
    upload_import(artist, TWO_CLIENTS)

    report = upload_import(artist, TWO_CLIENTS).json

    assert [row["reason"] for row in report["skipped_rows"]] == ["already_exists"] * 2


def test_two_people_may_share_an_email(artist):
    upload_import(artist, "Name,Email\nDana Reyes,reyes@example.com\nElena Reyes,reyes@example.com")

    assert len(list_clients(artist)) == 2


def test_two_people_may_share_a_name(artist):
    upload_import(artist, "Name,Email\nDana Reyes,one@example.com\nDana Reyes,two@example.com")

    assert len(list_clients(artist)) == 2


def test_result_names_each_skipped_row(artist):
    content = f"Name,Email\nDana,\n\n,lost@example.com\nDANA,\n{'x' * 201},"

    assert upload_import(artist, content).json["skipped_rows"] == [
        {"row_number": 4, "label": "lost@example.com", "reason": "no_name"},
        {"row_number": 5, "label": "DANA", "reason": "repeated_in_file"},
        {"row_number": 6, "label": "x" * 200, "reason": "too_long"},
    ]


def test_invalid_email_is_kept_in_the_private_notes(artist):
    upload_import(artist, "Name,Email\nDana,dana at example")

    assert list_clients(artist)[0]["private_notes"] == "Email in the imported file: dana at example"


def test_phone_rounded_by_a_spreadsheet_is_reported(artist):
    report = upload_import(artist, "Name,Phone\nDana,5.18555E+09").json

    assert report["warnings"] == [{"row_number": 2, "label": "Dana", "reason": "rounded_phone"}]


def test_preview_says_how_many_fit_the_free_plan(artist):
    fill_client_limit(artist, 24)

    report = upload_import(artist, TWO_CLIENTS, dry_run=True).json

    assert (report["remaining_capacity"], report["skipped_rows"][0]["reason"]) == (1, "plan_limit")


def test_pro_plan_imports_past_the_free_limit(app, artist):
    upgrade_to_pro(app, artist)

    fill_client_limit(artist, 30)

    assert len(list_clients(artist)) == 30


def test_import_sends_no_mail(artist, mailbox):
    upload_import(artist, TWO_CLIENTS)

    assert mailbox.list_mail("dana@example.com") == []
