"""Loads encoded horoscope responses, sharing one query among concurrent identical requests."""

import asyncio
import datetime

from pydantic_core import to_json

from dinavani.codes import AppLanguage
from dinavani.database import Database
from dinavani.horoscope.storage import read_horoscopes
from dinavani.responses import EncodedJson, encode_json


class HoroscopeLoader:
    """Almost all readers ask for today, so a peak needs about one pending query per language."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._pending_tasks: dict[tuple[datetime.date, AppLanguage], asyncio.Task[EncodedJson]] = {}

    async def load_content(self, date: datetime.date, language: AppLanguage) -> EncodedJson:
        task = self._pending_tasks.get((date, language))
        if task is None:
            task = asyncio.create_task(self._query_content(date, language))
            self._pending_tasks[date, language] = task
        # Cancelling one request must not cancel the task that the others await.
        return await asyncio.shield(task)

    async def _query_content(self, date: datetime.date, language: AppLanguage) -> EncodedJson:
        try:
            horoscopes = await self._database.run_transaction(
                lambda session: read_horoscopes(session, date, language)
            )
        finally:
            del self._pending_tasks[date, language]
        return encode_json(to_json(horoscopes))
