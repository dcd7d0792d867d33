import datetime
import re
import unicodedata

import pytest

from dinavani.codes import APP_LANGUAGES
from dinavani.horoscope.gochara import RULES, Status
from dinavani.horoscope.transits import IST, Planet
from dinavani.horoscope.vocabulary import load_vocabulary

PLACEHOLDER = re.compile(r"\{\w+\}")
SCRIPTS = {
    "en": "LATIN",
    "hi": "DEVANAGARI",
    "te": "TELUGU",
    "ta": "TAMIL",
    "kn": "KANNADA",
    "ml": "MALAYALAM",
    "bn": "BENGALI",
    "mr": "DEVANAGARI",
    "gu": "GUJARATI",
    "pa": "GURMUKHI",
    "or": "ORIYA",
    "as": "BENGALI",
    "ur": "ARABIC",
}

with_each_language = pytest.mark.parametrize("language", APP_LANGUAGES)


def list_strings(value) -> list[str]:
    if isinstance(value, str):
        return [value]
    children = value.values() if isinstance(value, dict) else value
    return [string for child in children for string in list_strings(child)]


def list_placeholders(language) -> dict[str, list[str]]:
    templates = load_vocabulary(language).templates
    return {name: sorted(PLACEHOLDER.findall(template)) for name, template in templates}


@with_each_language
def test_templates_have_the_english_placeholders(language):
    assert list_placeholders(language) == list_placeholders("en")


@with_each_language
def test_every_letter_is_in_the_languages_script(language):
    text = PLACEHOLDER.sub("", " ".join(list_strings(load_vocabulary(language).model_dump())))

    scripts = {
        unicodedata.name(character).split()[0]
        for character in text
        if unicodedata.category(character)[0] in "LM"
    }

    assert scripts == {SCRIPTS[language]}


@with_each_language
def test_every_planet_but_the_moon_has_an_effect_for_each_status(language):
    planets = load_vocabulary(language).planets

    assert {planet: set(terms.effects) for planet, terms in planets.items()} == {
        planet: set(Status) for planet in Planet if planet is not Planet.MOON
    }


@with_each_language
def test_every_nakshatra_class_has_an_activity(language):
    assert set(load_vocabulary(language).nakshatra_activities) == set(RULES.nakshatra_classes)


@pytest.mark.parametrize(
    ("language", "hour", "expected_text"),
    [
        ("en", 0, "12:05 AM"),
        ("en", 12, "12:05 PM"),
        ("hi", 9, "सुबह 9:05"),
        ("ta", 23, "இரவு 11:05"),
    ],
)
def test_time_names_the_part_of_the_day(language, hour, expected_text):
    instant = datetime.datetime(2027, 1, 15, hour, 5, tzinfo=IST)

    assert load_vocabulary(language).format_time(instant) == expected_text
