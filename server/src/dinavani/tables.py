"""The database tables. A change here needs a migration."""

import datetime
import uuid

from sqlalchemy import CheckConstraint, DateTime, MetaData, SmallInteger, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = {str: Text}  # noqa: RUF012


class ChannelRow(Base):
    __tablename__ = "channels"
    __table_args__ = (CheckConstraint("num_nonnulls(stream_url, external_url) = 1", "one_url"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    names: Mapped[dict[str, str]] = mapped_column(JSONB)
    group: Mapped[str]
    language: Mapped[str]
    stream_url: Mapped[str | None]
    external_url: Mapped[str | None]
    order: Mapped[int]


class StationRow(Base):
    __tablename__ = "stations"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    language: Mapped[str]
    region: Mapped[str]
    stream_url: Mapped[str]


class CatalogVersionRow(Base):
    """One row for each imported catalog. Workers poll `version` to detect an import."""

    __tablename__ = "catalog_versions"

    catalog_name: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[uuid.UUID]
    is_seed: Mapped[bool]
    imported_at: Mapped[datetime.datetime] = mapped_column(DateTime(timezone=True))


class HoroscopeRow(Base):
    __tablename__ = "horoscopes"
    __table_args__ = (CheckConstraint("rashi BETWEEN 0 AND 11", "rashi"),)

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    rashi: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    text: Mapped[str]
