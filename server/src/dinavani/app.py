"""The ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse

from dinavani.catalog.cache import CatalogCache
from dinavani.database import Database, DatabaseUnavailableError
from dinavani.horoscope.loader import HoroscopeLoader
from dinavani.jobs import create_scheduler
from dinavani.routes import UNAVAILABLE_HEADERS, router
from dinavani.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    settings = Settings()
    database = Database(settings.database_url)
    catalog_cache = CatalogCache(database)
    await catalog_cache.refresh()

    scheduler = create_scheduler(database, catalog_cache, settings.catalog_refresh_seconds)
    scheduler.start()
    yield {
        "database": database,
        "catalog_cache": catalog_cache,
        "horoscope_loader": HoroscopeLoader(database),
    }
    scheduler.shutdown()
    await asyncio.to_thread(database.close)


async def handle_database_unavailable(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": "The database is unavailable."}, 503, UNAVAILABLE_HEADERS)


def create_app() -> FastAPI:
    app = FastAPI(
        title="Dinavani API",
        version="1.0.0",
        summary="Public, read-only TV and radio catalogs and the daily horoscope.",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
    )
    app.include_router(router)
    app.add_exception_handler(DatabaseUnavailableError, handle_database_unavailable)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["GET", "HEAD"],
        allow_headers=["If-None-Match"],
        expose_headers=["ETag"],
    )
    return app
