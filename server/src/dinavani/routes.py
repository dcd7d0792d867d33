"""The HTTP endpoints."""

import datetime
import re
from typing import Annotated, Any

from fastapi import APIRouter, HTTPException, Query, Request, Response
from pydantic import BeforeValidator
from sqlalchemy import select

from dinavani.catalog.cache import CatalogCache
from dinavani.catalog.definitions import CatalogName
from dinavani.codes import AppLanguage
from dinavani.database import Database
from dinavani.horoscope.loader import HoroscopeLoader
from dinavani.responses import EncodedJson, build_cacheable_response
from dinavani.schemas import Channel, ErrorDetail, Health, Horoscope, Station

# An import passes a CDN within max-age plus the workers' refresh interval: under one minute.
CATALOG_CACHE_CONTROL = "public, max-age=45, stale-if-error=604800"
HOROSCOPE_CACHE_CONTROL = "public, max-age=3600, stale-if-error=604800"
UNAVAILABLE_HEADERS = {"Cache-Control": "no-store", "Retry-After": "5"}

FIRST_DATE = datetime.date(1950, 1, 1)
LAST_DATE = datetime.date(2050, 12, 31)

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "`If-None-Match` names the current ETag."}
}

router = APIRouter(
    responses={503: {"model": ErrorDetail, "description": "The data is unavailable. Retry later."}}
)


def parse_date_parameter(text: str) -> datetime.date:
    """Accept one spelling of each date, so that a CDN holds one copy of each response."""
    if not re.fullmatch(r"\d{4}-\d{2}-\d{2}", text):
        raise ValueError("date must have the form YYYY-MM-DD")
    date = datetime.date.fromisoformat(text)
    if not FIRST_DATE <= date <= LAST_DATE:
        raise ValueError(f"date must be from {FIRST_DATE} to {LAST_DATE}")
    return date


DateParameter = Annotated[
    datetime.date,
    BeforeValidator(parse_date_parameter),
    Query(description=f"A date in IST, from {FIRST_DATE} to {LAST_DATE}."),
]


def require_catalog(request: Request, name: CatalogName) -> EncodedJson:
    catalog_cache: CatalogCache = request.state.catalog_cache
    content = catalog_cache.get_content(name)
    if content is None:
        # An empty list would replace the good copy that the app has cached.
        raise HTTPException(503, f"The {name} catalog is not loaded.", UNAVAILABLE_HEADERS)
    return content


@router.head("/stations", include_in_schema=False)
@router.get("/stations", response_model=list[Station], responses=NOT_MODIFIED_RESPONSE)
async def list_stations(request: Request) -> Response:
    """Every radio station, in catalog order."""
    content = require_catalog(request, CatalogName.STATIONS)
    return build_cacheable_response(request, content, CATALOG_CACHE_CONTROL)


@router.head("/channels", include_in_schema=False)
@router.get("/channels", response_model=list[Channel], responses=NOT_MODIFIED_RESPONSE)
async def list_channels(request: Request) -> Response:
    """Every TV channel and YouTube link, sorted by `order`."""
    content = require_catalog(request, CatalogName.CHANNELS)
    return build_cacheable_response(request, content, CATALOG_CACHE_CONTROL)


@router.head("/horoscope", include_in_schema=False)
@router.get("/horoscope", response_model=list[Horoscope], responses=NOT_MODIFIED_RESPONSE)
async def list_horoscopes(request: Request, lang: AppLanguage, date: DateParameter) -> Response:
    """The twelve readings of one date, from Mesha to Meena."""
    horoscope_loader: HoroscopeLoader = request.state.horoscope_loader
    content = await horoscope_loader.load_content(date, lang)
    return build_cacheable_response(request, content, HOROSCOPE_CACHE_CONTROL)


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(request: Request, response: Response) -> Health:
    """Succeeds when the database answers and both catalogs are loaded."""
    database: Database = request.state.database
    await database.run_transaction(lambda session: session.scalar(select(1)))
    for name in CatalogName:
        require_catalog(request, name)
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
