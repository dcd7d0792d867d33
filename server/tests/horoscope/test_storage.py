import datetime
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dinavani.catalog.cache import CatalogCache
from dinavani.database import Database
from dinavani.horoscope.storage import read_horoscopes, store_coming_week
from dinavani.horoscope.transits import IST
from dinavani.jobs import create_scheduler
from dinavani.tables import HoroscopeRow
from tests.support.helpers import count_rows

TODAY = datetime.date(2027, 1, 15)
WEEK_ROW_COUNT = 8 * 13 * 12


def store_week(engine, today=TODAY) -> None:
    with Session(engine) as session, session.begin():
        store_coming_week(session, today)


def read_tamil_texts(engine) -> list[str]:
    with Session(engine) as session:
        return [horoscope.text for horoscope in read_horoscopes(session, TODAY, "ta")]


def overwrite_texts(engine, text) -> None:
    with engine.begin() as connection:
        connection.execute(update(HoroscopeRow).values(text=text))


def test_start_up_stores_the_week_in_every_language(client, engine):
    assert count_rows(engine, HoroscopeRow) == WEEK_ROW_COUNT


def test_job_runs_after_each_midnight_in_india(engine):
    database = Database(engine.url)
    job = create_scheduler(database, CatalogCache(database), 5).get_job("horoscopes")

    next_run = job.trigger.get_next_fire_time(None, datetime.datetime(2027, 1, 15, 9, tzinfo=IST))

    assert next_run == datetime.datetime(2027, 1, 16, 0, 5, tzinfo=IST)


def test_next_days_job_moves_the_week_forward(engine):
    store_week(engine)

    store_week(engine, datetime.date(2027, 1, 16))

    with engine.connect() as connection:
        dates = set(connection.scalars(select(HoroscopeRow.date)))
    assert dates == {datetime.date(2027, 1, day) for day in range(16, 24)}


def test_concurrent_workers_store_the_week_once(engine):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(store_week, [engine] * 4))

    assert count_rows(engine, HoroscopeRow) == WEEK_ROW_COUNT


def test_stored_date_is_read_from_the_database(engine):
    store_week(engine)

    overwrite_texts(engine, "stored")

    assert read_tamil_texts(engine) == ["stored"] * 12


def test_job_replaces_the_text_of_an_older_release(engine):
    composed_texts = read_tamil_texts(engine)
    store_week(engine)
    overwrite_texts(engine, "outdated")

    store_week(engine)

    assert read_tamil_texts(engine) == composed_texts
