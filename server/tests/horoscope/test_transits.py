"""Expected values are from Swiss Ephemeris 2.10.03 in Lahiri mode."""

import datetime

import pytest

from dinavani.horoscope.transits import IST, Planet, compute_sidereal_longitude, compute_transits


@pytest.mark.parametrize(
    ("planet", "expected_longitude"),
    list(zip(Planet, [270.37, 350.26, 136.06, 278.73, 121.07, 223.89, 344.79], strict=True)),
)
def test_longitude_on_15_january_2027(planet, expected_longitude):
    instant = datetime.datetime(2027, 1, 15, 6, tzinfo=IST)

    # The expected values are rounded to 0.01 degrees and include up to 0.006 of aberration.
    assert compute_sidereal_longitude(planet, instant) == pytest.approx(
        expected_longitude, abs=0.012
    )


@pytest.mark.parametrize(
    ("instant", "expected_longitude"),
    [
        ("1950-02-15T12:43Z", 286.0804),
        ("1965-05-27T15:16Z", 0.1067),
        ("1986-02-22T09:47Z", 102.456),
        ("2008-04-07T08:30Z", 10.4978),
        ("2050-10-30T04:54:42Z", 13.3333),
    ],
)
def test_moon_is_within_one_minute_of_its_motion(instant, expected_longitude):
    longitude = compute_sidereal_longitude(Planet.MOON, datetime.datetime.fromisoformat(instant))

    assert longitude == pytest.approx(expected_longitude, abs=0.008)


def test_moon_enters_mesha_at_23_51():
    transits = compute_transits(datetime.date(2027, 1, 15))

    assert transits.next_ingress == datetime.datetime(2027, 1, 15, 23, 51, tzinfo=IST)


def test_moon_changes_rashi_on_160_dates_of_2027():
    dates = [datetime.date(2027, 1, 1) + datetime.timedelta(days=offset) for offset in range(365)]

    ingress_dates = [
        transits.date
        for transits in map(compute_transits, dates)
        if transits.date in (transits.previous_ingress.date(), transits.next_ingress.date())
    ]

    assert len(ingress_dates) == 160
