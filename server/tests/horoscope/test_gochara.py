import datetime

import pytest

from dinavani.horoscope.gochara import Status, compute_placements
from dinavani.horoscope.transits import Planet, compute_transits

# 15 January 2027 at 06:00 IST, from Swiss Ephemeris positions. Each row gives the house and the
# initial of the status for the Sun, Moon, Mars, Mercury, Jupiter, Venus and Saturn.
EXPECTED_PLACEMENTS = [
    "10F 12U 5U 10O 5F 8O 12U",  # Mesha
    "9U 11F 4U 9U 4U 7U 11F",  # Vrishabha
    "8U 10F 3F 8F 3U 6U 10U",  # Mithuna
    "7U 9U 2U 7U 2F 5O 9U",  # Karka
    "6F 8U 1U 6F 1U 4F 8U",  # Simha
    "5U 7F 12U 5U 12U 3F 7U",  # Kanya
    "4U 6F 11F 4F 11F 2F 6F",  # Tula
    "3F 5U 10U 3U 10U 1F 5U",  # Vrishchika
    "2U 4U 9U 2F 9F 12F 4U",  # Dhanu
    "1U 3F 8U 1U 8U 11O 3F",  # Makara
    "12U 2U 7U 12U 7F 10U 2U",  # Kumbha
    "11F 1F 6O 11F 6U 9O 1U",  # Meena
]


@pytest.mark.parametrize(("janma_rashi", "expected_row"), list(enumerate(EXPECTED_PLACEMENTS)))
def test_placements_match_the_reference_table(janma_rashi, expected_row):
    transits = compute_transits(datetime.date(2027, 1, 15))

    placements = compute_placements(transits.rashis, janma_rashi).values()

    assert [f"{item.house}{item.status.name[0]}" for item in placements] == expected_row.split()


@pytest.mark.parametrize(
    ("planet", "house", "other_planet", "vedha_house", "expected_status"),
    [
        (Planet.SUN, 3, Planet.MARS, 9, Status.OBSTRUCTED),
        (Planet.SUN, 3, Planet.SATURN, 9, Status.FAVOURABLE),
        (Planet.SATURN, 3, Planet.SUN, 12, Status.FAVOURABLE),
        (Planet.MOON, 1, Planet.MERCURY, 5, Status.FAVOURABLE),
        (Planet.MERCURY, 2, Planet.MOON, 5, Status.FAVOURABLE),
    ],
)
def test_only_the_exempt_planet_does_not_obstruct(
    planet, house, other_planet, vedha_house, expected_status
):
    placements = compute_placements({planet: house - 1, other_planet: vedha_house - 1}, 0)

    assert placements[planet].status is expected_status
