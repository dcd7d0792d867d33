"""The background jobs that each worker runs."""

import datetime
import logging

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dinavani.catalog.cache import CatalogCache
from dinavani.database import Database, DatabaseUnavailableError
from dinavani.horoscope.storage import store_coming_week
from dinavani.horoscope.transits import IST

HOROSCOPE_JOB_TIMEOUT_SECONDS = 60

logger = logging.getLogger(__name__)


async def refresh_horoscopes(database: Database) -> None:
    """A failure needs no retry, because a date that is not stored is composed on request."""
    today = datetime.datetime.now(IST).date()
    try:
        await database.run_transaction(
            lambda session: store_coming_week(session, today), HOROSCOPE_JOB_TIMEOUT_SECONDS
        )
    except DatabaseUnavailableError as error:
        logger.warning("Horoscope refresh failed: %s", error)


def create_scheduler(
    database: Database, catalog_cache: CatalogCache, catalog_refresh_seconds: float
) -> AsyncIOScheduler:
    # By default APScheduler skips a run that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone=IST, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(catalog_cache.refresh, "interval", seconds=catalog_refresh_seconds)
    scheduler.add_job(
        refresh_horoscopes,
        "cron",
        args=[database],
        id="horoscopes",
        hour=0,
        minute=5,
        next_run_time=datetime.datetime.now(IST),
    )
    return scheduler
