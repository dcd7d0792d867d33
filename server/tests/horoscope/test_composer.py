import datetime
import itertools
import re
from functools import cache

import pytest

from dinavani.codes import APP_LANGUAGES
from dinavani.horoscope.composer import compose_horoscopes
from dinavani.horoscope.transits import compute_transits

MESHA, VRISHABHA, SIMHA, KANYA, MEENA = 0, 1, 4, 5, 11
SENTENCE_END = re.compile("[.\N{DEVANAGARI DANDA}\N{ARABIC FULL STOP}](?: |$)")

with_each_language = pytest.mark.parametrize("language", APP_LANGUAGES)
get_cached_transits = cache(compute_transits)


def compose_texts(date: str, language="en") -> list[str]:
    transits = get_cached_transits(datetime.date.fromisoformat(date))
    return [horoscope.text for horoscope in compose_horoscopes(transits, language)]


@cache
def compose_year(language) -> list[list[str]]:
    dates = [datetime.date(2027, 1, 1) + datetime.timedelta(days=offset) for offset in range(365)]
    return [compose_texts(date.isoformat(), language) for date in dates]


@with_each_language
def test_every_reading_has_three_to_five_sentences(language):
    texts = itertools.chain.from_iterable(compose_year(language))

    assert {len(SENTENCE_END.findall(text)) for text in texts} <= {3, 4, 5}


@with_each_language
def test_no_two_rashis_share_a_text(language):
    assert {len(set(texts)) for texts in compose_year(language)} == {12}


@with_each_language
def test_no_text_repeats_on_the_next_date(language):
    for texts, next_texts in itertools.pairwise(compose_year(language)):
        assert set(texts).isdisjoint(next_texts)


def test_same_input_gives_the_same_text():
    date = datetime.date(2027, 1, 15)

    first, second = (compose_horoscopes(compute_transits(date), "en") for _ in range(2))

    assert first == second


def test_reading_leads_with_the_moons_house():
    text = compose_texts("2027-01-15")[VRISHABHA]

    assert text.startswith("The Moon is in the eleventh house from Vrishabha today, so friends")


def test_later_ingress_gives_the_time_and_the_next_theme():
    assert (
        "At 11:51 PM it moves into the first house, "
        "and from then on it is a good time to begin something new."
    ) in compose_texts("2027-01-15")[MESHA]


def test_ingress_before_the_reading_time_is_in_the_past_tense():
    assert "It entered this house at 4:22 AM." in compose_texts("2027-01-18")[MESHA]


def test_chandrashtama_is_named_for_the_two_affected_rashis_only():
    texts = compose_texts("2027-01-15")

    assert [rashi for rashi, text in enumerate(texts) if "Chandrashtama" in text] == [SIMHA, KANYA]


def test_current_chandrashtama_gives_its_end():
    assert " to 11:51 PM on 15 January," in compose_texts("2027-01-15")[SIMHA]


def test_chandrashtama_keeps_its_times_from_its_first_date_to_the_next():
    expected_span = "Chandrashtama lasts from 11:51 PM on 15 January to 4:22 AM on 18 January"

    assert expected_span in compose_texts("2027-01-15")[KANYA]
    assert expected_span in compose_texts("2027-01-16")[KANYA]


def test_chandrashtama_that_ended_before_the_reading_time_says_so():
    assert "Chandrashtama ended at 4:22 AM" in compose_texts("2027-01-18")[KANYA]


def test_obstructed_moon_qualifies_its_theme():
    # Counted from Meena, the Moon is in house 3 and Venus in house 9.
    assert "may slow things a little" in compose_texts("2027-01-19")[MEENA]


def test_weekday_lord_is_described_by_its_house_and_status():
    assert (
        "Friday is ruled by Venus, now in your eighth house, "
        "so plans with friends may need a small adjustment."
    ) in compose_texts("2027-01-15")[MESHA]


def test_reading_names_the_moons_nakshatra():
    assert "nakshatra is Revati" in compose_texts("2027-01-15")[MESHA]
