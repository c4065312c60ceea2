"""The generated rows of one business, which data modules fill and cases pick from."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import insert

from brushbook.businesses.models import Business
from brushbook.database.base import Record
from brushbook.database.session import db

Row = dict[str, Any]


@dataclass(frozen=True)
class Size:
    client_count: int
    booking_count: int


@dataclass
class Dataset:
    business: Business
    size: Size
    random: Random
    rows: dict[type[Record], list[Row]] = field(default_factory=lambda: defaultdict(list))

    def create_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def insert_rows(self, model: type[Record], rows: list[Row]) -> None:
        """Insert in bulk, with column defaults but without validators or events. Give every row the same keys."""
        if rows:
            db.session.execute(insert(model).execution_options(render_nulls=True), rows)
            self.rows[model].extend(rows)

    def pick_row(self, model: type[Record]) -> Row:
        return self.random.choice(self.rows[model])

    def pick_id(self, model: type[Record]) -> UUID:
        row_id: UUID = self.pick_row(model)["id"]
        return row_id

    def get_date(self, day_offset: int) -> date:
        return self.business.today + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, hour: int = 0) -> datetime:
        return datetime.combine(self.get_date(day_offset), time(hour), self.business.zone)
