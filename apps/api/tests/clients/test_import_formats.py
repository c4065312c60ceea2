import json
from pathlib import Path

import pytest

from tests.support.clients import list_clients, upload_import

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
EXPECTED_CLIENTS = json.loads((SAMPLES_DIRECTORY / "expected.json").read_text("utf-8"))["expected_clients"]
SAMPLE_NAMES = ["excel-semicolon.csv", "google-contacts.csv", "iphone.vcf", "salon-report.xlsx", "square-directory.csv"]
ZOE_CSV = "Name,Email,Phone\nZoë Müller,zoe@example.com,518 555 0142\n"
ZOE = {"name": "Zoë Müller", "email": "zoe@example.com", "phone": "+15185550142"}


def import_fields(artist, content, field_names):
    response = upload_import(artist, content)
    assert response.status_code == 200, response.json
    return [{name: client[name] for name in field_names} for client in list_clients(artist)]


@pytest.mark.parametrize("file_name", SAMPLE_NAMES)
def test_sample_gives_the_expected_clients(artist, file_name):
    content = (SAMPLES_DIRECTORY / file_name).read_bytes()

    assert import_fields(artist, content, EXPECTED_CLIENTS[0]) == EXPECTED_CLIENTS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_is_detected(artist, encoding):
    assert import_fields(artist, ZOE_CSV.encode(encoding), ZOE) == [ZOE]


def test_short_utf8_file_is_not_read_as_windows_1252(artist):
    assert import_fields(artist, "Name,Email\nRenée €5,a@b.co", ["name"]) == [{"name": "Renée €5"}]


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_delimiter_is_detected(artist, delimiter):
    assert import_fields(artist, ZOE_CSV.replace(",", delimiter), ZOE) == [ZOE]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"Clients\nExported 1 June 2027\n\n{ZOE_CSV}", id="title-rows"),
        pytest.param(f"sep=,\n{ZOE_CSV}", id="separator-line"),
        pytest.param(ZOE_CSV.replace("\n", "\r"), id="carriage-returns"),
        pytest.param(f"{ZOE_CSV}Name,Email,Phone\n", id="repeated-header"),
        pytest.param(f"{ZOE_CSV}=====\n", id="rule-line"),
        pytest.param(ZOE_CSV.replace(" ", "\N{NO-BREAK SPACE}"), id="no-break-spaces"),
        pytest.param(f"{ZOE_CSV}Total,,\n", id="total-row"),
        pytest.param(ZOE_CSV.replace("0142", "0142.0").replace(" 555 ", "555"), id="phone-as-float"),
        pytest.param(ZOE_CSV.replace("zoe@example.com", "Zoë <zoe@example.com>"), id="email-with-name"),
        pytest.param("Zoë Müller,zoe@example.com,518 555 0142\n", id="no-header"),
        pytest.param(ZOE_CSV.replace("Name,Email,Phone", "Imię,Poczta,Komórka"), id="unknown-headers"),
        pytest.param("client_name,E-mail Address,Cell #\nZoë Müller,zoe@example.com,5185550142", id="other-headers"),
        pytest.param("Name;Vorname;Mail;Handy\nMüller;Zoë;zoe@example.com;5185550142", id="name-as-surname"),
    ],
)
def test_layout_is_read(artist, content):
    assert import_fields(artist, content, ZOE) == [ZOE]


def test_foreign_phone_stored_as_a_number_regains_its_plus(artist):
    assert import_fields(artist, "Name,Phone\nZoë,447700900123", ["phone"]) == [{"phone": "+447700900123"}]


def test_address_columns_are_joined(artist):
    content = "Name,Street,City,Zip\nZoë,1 Mill Road,Albany,12207"

    assert import_fields(artist, content, ["address"]) == [{"address": "1 Mill Road, Albany, 12207"}]


def test_row_with_only_a_company_becomes_a_company(artist):
    clients = import_fields(artist, "Name,Company\n,Northlight", ["name", "is_company"])

    assert clients == [{"name": "Northlight", "is_company": True}]


def test_android_vcard_is_decoded(artist):
    content = (
        "BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=BCller;Zo=\n=C3=AB;;;\nEND:VCARD"
    )

    assert import_fields(artist, content, ["name"]) == [{"name": "Zoë Müller"}]


def test_vcard_note_keeps_text_after_an_unescaped_comma(artist):
    content = "BEGIN:VCARD\nFN:Zoë\nNOTE:Dewy, no latex\nEND:VCARD"

    assert import_fields(artist, content, ["private_notes"]) == [{"private_notes": "Dewy, no latex"}]


def test_vcard_mobile_number_is_preferred(artist):
    content = "BEGIN:VCARD\nFN:Zoë\nTEL;TYPE=home:518 555 0100\nTEL;TYPE=cell:518 555 0142\nEND:VCARD"

    assert import_fields(artist, content, ["phone"]) == [{"phone": "+15185550142"}]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_empty", id="empty"),
        pytest.param(b"Name,Email\n", "import_empty", id="header-only"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "import_unreadable", id="image"),
        pytest.param(b"PK\x03\x04damaged", "import_unreadable", id="damaged-workbook"),
        pytest.param(b'Name,Notes\nDana,"open\nZoe,closed', "import_malformed_row", id="unclosed-quote"),
        pytest.param(b"Email\ndana@example.com", "import_no_name_column", id="no-name-column"),
        pytest.param(b"Name\n" + b"Dana\n" * 20_001, "import_too_many_rows", id="too-many-rows"),
        pytest.param(b"a" * (21 * 1024 * 1024), "body_too_large", id="too-large"),
    ],
)
def test_unusable_file_is_refused_with_its_reason(artist, content, expected_code):
    assert upload_import(artist, content).json["code"] == expected_code
