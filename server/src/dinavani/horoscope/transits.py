"""Sidereal (Lahiri) positions of the seven planets, from PyEphem."""

import bisect
import datetime
import math
from dataclasses import dataclass
from enum import StrEnum

import ephem

IST = datetime.timezone(datetime.timedelta(hours=5, minutes=30), "IST")
READING_TIME = datetime.time(6, tzinfo=IST)

RASHI_COUNT = 12
RASHI_DEGREES = 360 / RASHI_COUNT
NAKSHATRA_DEGREES = 360 / 27

# The Moon stays in one rashi for at most 2.6 days.
INGRESS_SEARCH_MINUTES = 3 * 24 * 60


class Planet(StrEnum):
    """The members are in the order of the weekdays that they rule, from Sunday."""

    SUN = "sun"
    MOON = "moon"
    MARS = "mars"
    MERCURY = "mercury"
    JUPITER = "jupiter"
    VENUS = "venus"
    SATURN = "saturn"


BODY_TYPES = {
    Planet.SUN: ephem.Sun,
    Planet.MOON: ephem.Moon,
    Planet.MARS: ephem.Mars,
    Planet.MERCURY: ephem.Mercury,
    Planet.JUPITER: ephem.Jupiter,
    Planet.VENUS: ephem.Venus,
    Planet.SATURN: ephem.Saturn,
}


@dataclass(frozen=True)
class Transits:
    """The positions at READING_TIME on `date`, and the Moon's changes of rashi around that time."""

    date: datetime.date
    rashis: dict[Planet, int]
    moon_nakshatra: int
    previous_ingress: datetime.datetime
    next_ingress: datetime.datetime
    second_next_ingress: datetime.datetime


def compute_lahiri_ayanamsa(ephem_date: float) -> float:
    centuries = (ephem_date - float(ephem.J2000)) / 36525
    return 23.857092325 + (5028.7966 * centuries + 1.1055 * centuries**2) / 3600


def compute_sidereal_longitude(planet: Planet, instant: datetime.datetime) -> float:
    """Return the geocentric longitude in degrees. Both terms refer to the mean equinox of date."""
    ephem_date = ephem.Date(instant.astimezone(datetime.UTC))
    body = BODY_TYPES[planet](ephem_date, epoch=ephem_date)
    tropical_longitude = math.degrees(ephem.Ecliptic(body).lon)
    return (tropical_longitude - compute_lahiri_ayanamsa(ephem_date)) % 360


def compute_rashi(planet: Planet, instant: datetime.datetime) -> int:
    return int(compute_sidereal_longitude(planet, instant) // RASHI_DEGREES)


def find_moon_ingress(rashi: int, search_start: datetime.datetime) -> datetime.datetime:
    """Return the Moon's entry into `rashi` in the next three days, to the nearest minute."""

    def has_entered(minute_offset: int) -> bool:
        # Sampling at the half minute rounds the result instead of raising it to the next minute.
        instant = search_start + datetime.timedelta(minutes=minute_offset + 0.5)
        return (compute_rashi(Planet.MOON, instant) - rashi) % RASHI_COUNT < RASHI_COUNT / 2

    minute_offset = bisect.bisect_left(range(INGRESS_SEARCH_MINUTES), True, key=has_entered)
    return search_start + datetime.timedelta(minutes=minute_offset)


def compute_transits(date: datetime.date) -> Transits:
    instant = datetime.datetime.combine(date, READING_TIME)
    rashis = {planet: compute_rashi(planet, instant) for planet in Planet}
    moon_rashi = rashis[Planet.MOON]
    next_ingress = find_moon_ingress((moon_rashi + 1) % RASHI_COUNT, instant)
    return Transits(
        date=date,
        rashis=rashis,
        moon_nakshatra=int(compute_sidereal_longitude(Planet.MOON, instant) // NAKSHATRA_DEGREES),
        previous_ingress=find_moon_ingress(
            moon_rashi, instant - datetime.timedelta(minutes=INGRESS_SEARCH_MINUTES)
        ),
        next_ingress=next_ingress,
        second_next_ingress=find_moon_ingress((moon_rashi + 2) % RASHI_COUNT, next_ingress),
    )
