from collections import defaultdict
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from brushbook.businesses.models import Business
from brushbook.database.base import Record

PORTRAIT_DIRECTORY = Path(__file__).parent / "portraits"

RecordT = TypeVar("RecordT", bound=Record)


class Demo:
    """One copy of the demo business, and the records that later steps and screenshots look up by key."""

    def __init__(self, business: Business) -> None:
        self.business = business
        self._records_by_table: dict[str, dict[str, Record]] = defaultdict(dict)

    def register_record(self, key: str, record: RecordT) -> RecordT:
        self._records_by_table[record.__tablename__][key] = record
        return record

    def get_record(self, model: type[RecordT], key: str) -> RecordT:
        record = self._records_by_table[model.__tablename__][key]
        assert isinstance(record, model)
        return record

    def get_record_ids(self) -> dict[str, dict[str, UUID]]:
        return {
            table_name: {key: record.id for key, record in records.items()}
            for table_name, records in self._records_by_table.items()
        }

    def get_date(self, day_offset: int) -> date:
        return self.business.today + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, time_of_day: str) -> datetime:
        """Return `time_of_day` (HH:MM) in the business's time zone, `day_offset` days from today."""
        local_time = datetime.combine(self.get_date(day_offset), time.fromisoformat(time_of_day), self.business.zone)
        return local_time.astimezone(UTC)
