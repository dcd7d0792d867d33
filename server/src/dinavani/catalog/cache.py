"""Each worker's copy of the catalogs, serialised and compressed once per version."""

import logging
import uuid
from dataclasses import dataclass

from pydantic_core import to_json
from sqlalchemy.orm import Session

from dinavani.catalog.definitions import CatalogName
from dinavani.catalog.storage import read_catalog, read_catalog_version
from dinavani.database import Database, DatabaseUnavailableError
from dinavani.responses import EncodedJson, encode_json

REFRESH_TIMEOUT_SECONDS = 3.0

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CatalogSnapshot:
    version: uuid.UUID
    content: EncodedJson


class CatalogCache:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._snapshots: dict[CatalogName, CatalogSnapshot] = {}

    def get_content(self, name: CatalogName) -> EncodedJson | None:
        snapshot = self._snapshots.get(name)
        return None if snapshot is None else snapshot.content

    async def refresh(self) -> None:
        """Load each catalog whose version changed. A database failure keeps the current copies."""
        try:
            self._snapshots |= await self._database.run_transaction(
                self._read_changed_snapshots, REFRESH_TIMEOUT_SECONDS
            )
        except DatabaseUnavailableError as error:
            logger.warning("Catalog refresh failed: %s", error)

    def _read_changed_snapshots(self, session: Session) -> dict[CatalogName, CatalogSnapshot]:
        changed_snapshots = {}
        for name in CatalogName:
            # The version is read before the rows, so an import between the two reads only causes
            # one more reload.
            version = read_catalog_version(session, name)
            snapshot = self._snapshots.get(name)
            if version is None or (snapshot is not None and snapshot.version == version):
                continue
            entries = read_catalog(session, name)
            changed_snapshots[name] = CatalogSnapshot(version, encode_json(to_json(entries)))
            logger.info("Loaded %d %s", len(entries), name)
        return changed_snapshots
