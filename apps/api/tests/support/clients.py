import io
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import Enum
from uuid import UUID, uuid4

from sqlalchemy import insert, update

from brushbook.businesses.models import Business, Plan
from brushbook.database.session import db

FULL_PROFILE = {
    "name": "Northlight Pictures",
    "email": "hello@northlight.example",
    "phone": "+15185550142",
    "address": "Stage 2\nFerry Lane, Kingston",
    "access_notes": "Park by the gate",
    "is_deposit_exempt": True,
    "is_booking_blocked": True,
    "preferences": 'Matte, "camera ready"',
    "skin_type": "Combination",
    "undertone": "Warm",
    "allergies": "Latex\nLanolin",
    "skin_notes": "Rosacea; avoid heat",
    "products_used": ["Satin foundation, Amber 34", 'Liner "Ink"'],
    "private_notes": "Gate code 4471",
    "photo_consent": False,
    "is_company": True,
    "billing_contact": "Ruth Adeyemi",
    "billing_email": "accounts@northlight.example",
    "billing_address": "1 Mill Road\nAlbany",
}
SAMPLE_VALUE_BY_TYPE = {
    bool: False,
    int: 1,
    Decimal: 1,
    date: date(2027, 6, 12),
    datetime: datetime(2027, 6, 12, tzinfo=UTC),
    bytes: b"",
    dict: {},
    list: [],
}


def upload_import(artist, content, **query):
    data = {"file": (io.BytesIO(content.encode() if isinstance(content, str) else content), "clients")}
    return artist.post("/clients/import", data=data, query_string=query)


def list_clients(artist, **query):
    return artist.get("/clients", query_string={"limit": 200, **query}).json["items"]


def fill_client_limit(artist, count=25):
    upload_import(artist, "Name\n" + "\n".join(f"Guest {index}" for index in range(count)))


def upgrade_to_pro(app, artist):
    with app.app_context():
        db.session.execute(update(Business).where(Business.id == artist.business["id"]).values(plan=Plan.PRO))
        db.session.commit()


def insert_row(app, table, artist, client_id, /, **values):
    """Insert a minimal row of any table, with the parent rows that it requires, and return its id."""
    known_ids = {"businesses": artist.business["id"], "clients": client_id}
    with app.app_context():
        row_id = _insert_row(table, known_ids, values)
        db.session.commit()
    return row_id


def _insert_row(table, known_ids, values):
    required_columns = [
        column
        for column in table.columns
        if not (column.nullable or column.default or column.server_default or column.name in values)
    ]
    required_values = {column.name: _make_value(column, known_ids) for column in required_columns}
    return db.session.connection().scalar(insert(table).values({**required_values, **values}).returning(table.c.id))


def _make_value(column, known_ids):
    for foreign_key in column.foreign_keys:
        parent_table = foreign_key.column.table
        return known_ids.get(parent_table.name) or _insert_row(parent_table, known_ids, {})
    value_type = column.type.python_type
    if issubclass(value_type, Enum):
        return next(iter(value_type))
    if value_type is UUID:
        return uuid4()
    if value_type is str:
        return "USD" if column.name == "currency" else uuid4().hex
    return SAMPLE_VALUE_BY_TYPE.get(value_type, {})
