"""What distinguishes the two catalogs, so that all other catalog code is shared."""

from dataclasses import dataclass
from enum import StrEnum

from dinavani.catalog.entries import CatalogEntry, ChannelEntry, StationEntry
from dinavani.schemas import Channel, ResponseModel, Station
from dinavani.tables import ChannelRow, StationRow


class CatalogName(StrEnum):
    CHANNELS = "channels"
    STATIONS = "stations"


@dataclass(frozen=True)
class CatalogDefinition:
    entry_type: type[CatalogEntry]
    row_type: type[ChannelRow] | type[StationRow]
    response_type: type[ResponseModel]
    sort_columns: tuple[str, ...]


CATALOGS = {
    CatalogName.CHANNELS: CatalogDefinition(
        ChannelEntry, ChannelRow, Channel, sort_columns=("order", "position")
    ),
    CatalogName.STATIONS: CatalogDefinition(
        StationEntry, StationRow, Station, sort_columns=("position",)
    ),
}
