from datetime import datetime
from enum import Enum as PythonEnum
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Text, event
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from brushbook.clock import get_now

Cents = Annotated[int, mapped_column(BigInteger)]


def _list_enum_values(enum_class: type[PythonEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
    }


@event.listens_for(Base, "init", propagate=True)
def _set_column_defaults(instance: Base, _args: object, kwargs: dict[str, Any]) -> None:
    """Apply column defaults at construction, so that operations can validate a row before it is flushed."""
    for column in instance.__table__.columns:
        default: Any = column.default
        if default is not None and column.name not in kwargs:
            kwargs[column.name] = default.arg(None) if default.is_callable else default.arg


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


class EditableRecord(Record):
    """A row that devices edit field by field; see `sync.edits`."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now, sort_order=1)
    field_versions: Mapped[dict[str, Any]] = mapped_column(default=dict, deferred=True, sort_order=1)


class BusinessRecord(EditableRecord):
    """A top-level resource of one business. A committed change to it emits a socket event."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), sort_order=-2)


class ChildRecord(EditableRecord):
    """A row that is read and written through its parent resource; see `sync.children`."""

    __abstract__ = True

    sort: Mapped[int] = mapped_column(default=0)
