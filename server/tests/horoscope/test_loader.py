import asyncio
import datetime
import json

import pytest

from dinavani.database import Database
from dinavani.horoscope.loader import HoroscopeLoader

DATE = datetime.date(2027, 1, 15)


@pytest.fixture
def loader(engine):
    database = Database(engine.url)
    yield HoroscopeLoader(database)
    database.close()


def load_concurrently(loader, languages):
    async def load_all():
        return await asyncio.gather(*(loader.load_content(DATE, code) for code in languages))

    return asyncio.run(load_all())


def test_concurrent_identical_requests_share_one_result(loader):
    first, second = load_concurrently(loader, ["ta", "ta"])

    assert first is second


def test_concurrent_requests_keep_their_languages(loader):
    contents = load_concurrently(loader, ["ta", "hi"])

    assert [json.loads(content.body)[0]["language"] for content in contents] == ["ta", "hi"]
