"""The stored week of horoscopes. The caller owns the transaction."""

import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dinavani.codes import APP_LANGUAGES, AppLanguage
from dinavani.database import acquire_transaction_lock
from dinavani.horoscope.composer import compose_horoscopes
from dinavani.horoscope.transits import compute_transits
from dinavani.schemas import Horoscope
from dinavani.tables import HoroscopeRow

# Today and the seven dates after it.
STORED_DAY_COUNT = 8


def store_coming_week(session: Session, today: datetime.date) -> None:
    """Upsert the readings from `today` onwards in every language, and delete earlier ones."""
    rows = []
    for day_offset in range(STORED_DAY_COUNT):
        transits = compute_transits(today + datetime.timedelta(days=day_offset))
        for language in APP_LANGUAGES:
            rows += [horoscope.model_dump() for horoscope in compose_horoscopes(transits, language)]

    # Every worker runs this job. The lock makes them take turns, so they cannot deadlock.
    acquire_transaction_lock(session, "dinavani.horoscope_week")
    session.execute(delete(HoroscopeRow).where(HoroscopeRow.date < today))
    statement = insert(HoroscopeRow)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[HoroscopeRow.date, HoroscopeRow.language, HoroscopeRow.rashi],
            set_={"text": statement.excluded.text},
            where=HoroscopeRow.text != statement.excluded.text,
        ),
        rows,
    )


def read_horoscopes(
    session: Session, date: datetime.date, language: AppLanguage
) -> list[Horoscope]:
    """Return the stored readings of `date`, or compose them without storing them."""
    rows = session.scalars(
        select(HoroscopeRow).filter_by(date=date, language=language).order_by(HoroscopeRow.rashi)
    )
    stored_horoscopes = [Horoscope.model_validate(row) for row in rows]
    return stored_horoscopes or compose_horoscopes(compute_transits(date), language)
