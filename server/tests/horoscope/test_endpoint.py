from unittest.mock import ANY

import pytest

from dinavani.tables import HoroscopeRow
from tests.support.helpers import HOROSCOPE_PATH, count_rows


@pytest.mark.parametrize("date", ["1950-01-01", "2025-01-31", "2050-12-31"])
def test_response_has_the_twelve_rashis_in_order(client, date):
    assert client.get("/horoscope", params={"lang": "ta", "date": date}).json() == [
        {"date": date, "language": "ta", "rashi": rashi, "text": ANY} for rashi in range(12)
    ]


def test_text_is_in_the_requested_language(client):
    assert client.get(HOROSCOPE_PATH).json()[0]["text"].startswith("இன்று சந்திரன் மேஷ ராசிக்கு")


def test_request_stores_nothing(client, engine):
    expected_row_count = count_rows(engine, HoroscopeRow)

    client.get(HOROSCOPE_PATH).raise_for_status()

    assert count_rows(engine, HoroscopeRow) == expected_row_count


@pytest.mark.parametrize(
    ("query", "expected_parameter"),
    [
        ("date=2027-01-15", "lang"),
        ("lang=kok&date=2027-01-15", "lang"),
        ("lang=ta", "date"),
        ("lang=ta&date=1949-12-31", "date"),
        ("lang=ta&date=2051-01-01", "date"),
        ("lang=ta&date=2027-02-30", "date"),
        ("lang=ta&date=15-01-2027", "date"),
        ("lang=ta&date=20270115", "date"),
        ("lang=ta&date=2027-01-15T00:00:00", "date"),
    ],
)
def test_invalid_query_gets_a_422_that_names_the_parameter(client, query, expected_parameter):
    response = client.get(f"/horoscope?{query}")

    assert response.status_code == 422
    assert [error["loc"] for error in response.json()["detail"]] == [["query", expected_parameter]]
