from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.database.base import BusinessRecord


class PatchTestResult(StrEnum):
    PENDING = "pending"
    PASSED = "passed"
    FAILED = "failed"


class PatchTest(BusinessRecord):
    """All of it is private. `client_id` and `member_name` are a `looks.people.Person`."""

    __tablename__ = "patch_tests"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    member_name: Mapped[str] = mapped_column(default="")
    product: Mapped[str]
    site: Mapped[str] = mapped_column(default="")
    tested_on: Mapped[date]
    result: Mapped[PatchTestResult] = mapped_column(default=PatchTestResult.PENDING)
    validity_months: Mapped[int]
    notes: Mapped[str] = mapped_column(default="")
