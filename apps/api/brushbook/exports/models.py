from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord

EXPORT_LIFETIME = timedelta(days=7)


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Export(BusinessRecord):
    """The latest request for a ZIP of all the business's data."""

    __tablename__ = "exports"
    __table_args__ = (Index(None, "business_id", unique=True),)

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING, index=True)
    progress_percent: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + EXPORT_LIFETIME
