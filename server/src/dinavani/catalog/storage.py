"""Catalog queries. The caller owns the transaction."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from dinavani.catalog.definitions import CATALOGS, CatalogName
from dinavani.catalog.entries import CatalogEntry
from dinavani.database import acquire_transaction_lock
from dinavani.schemas import ResponseModel
from dinavani.tables import CatalogVersionRow

IMPORT_LOCK_NAME = "dinavani.catalog_import"


def replace_catalog(
    session: Session, name: CatalogName, entries: Sequence[CatalogEntry], *, is_seed: bool = False
) -> None:
    acquire_transaction_lock(session, IMPORT_LOCK_NAME)
    row_type = CATALOGS[name].row_type
    session.execute(delete(row_type))
    session.execute(
        insert(row_type),
        [{**entry.model_dump(), "position": index} for index, entry in enumerate(entries)],
    )
    session.merge(
        CatalogVersionRow(
            catalog_name=name, version=uuid.uuid4(), is_seed=is_seed, imported_at=func.now()
        )
    )


def seed_catalog(session: Session, name: CatalogName, entries: Sequence[CatalogEntry]) -> bool:
    """Replace the catalog unless an operator has imported it. Return whether it was replaced."""
    acquire_transaction_lock(session, IMPORT_LOCK_NAME)
    version_row = session.get(CatalogVersionRow, name)
    if version_row is not None and not version_row.is_seed:
        return False
    replace_catalog(session, name, entries, is_seed=True)
    return True


def read_catalog_version(session: Session, name: CatalogName) -> uuid.UUID | None:
    version_row = session.get(CatalogVersionRow, name)
    return None if version_row is None else version_row.version


def read_catalog(session: Session, name: CatalogName) -> list[ResponseModel]:
    catalog = CATALOGS[name]
    rows = session.scalars(select(catalog.row_type).order_by(*catalog.sort_columns))
    return [catalog.response_type.model_validate(row) for row in rows]


def read_stream_urls(session: Session) -> list[tuple[str, str]]:
    """Return the id and the stream URL of every entry that has one."""
    streams = []
    for catalog in CATALOGS.values():
        row_type = catalog.row_type
        rows = session.execute(select(row_type.id, row_type.stream_url).order_by(row_type.position))
        streams += [(entry_id, url) for entry_id, url in rows if url is not None]
    return streams
