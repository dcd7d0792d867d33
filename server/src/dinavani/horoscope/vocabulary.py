"""The sentences and terms of one language, loaded from sentences/<language>.json."""

import datetime
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field

from dinavani.codes import AppLanguage
from dinavani.horoscope.gochara import Status
from dinavani.horoscope.transits import Planet

SENTENCES_DIRECTORY = Path(__file__).with_name("sentences")

TwelveTerms = Annotated[list[str], Field(min_length=12, max_length=12)]


class Templates(BaseModel):
    """`str.format` templates. Each is one sentence, except `date_time`."""

    moon: str
    moon_obstructed: str
    moon_ingress_ahead: str
    moon_ingress_past: str
    chandrashtama: str
    chandrashtama_ended: str
    weekday_lord: str
    monday: str
    planet: str
    nakshatra: str
    date_time: str


class PlanetTerms(BaseModel):
    name: str
    effects: dict[Status, str]


class Vocabulary(BaseModel):
    """Terms are inflected for the templates that use them, so some are not dictionary forms."""

    templates: Templates
    moon_themes: TwelveTerms
    planets: dict[Planet, PlanetTerms]
    nakshatra_activities: dict[str, str]
    times_from_hour: dict[int, str]
    """The template of each part of the day, by the hour at which that part begins."""

    houses: TwelveTerms
    rashis: TwelveTerms
    nakshatras: list[str] = Field(min_length=27, max_length=27)
    weekdays: list[str] = Field(min_length=7, max_length=7)
    months: TwelveTerms

    def format_time(self, instant: datetime.datetime) -> str:
        start_hour = max(hour for hour in self.times_from_hour if hour <= instant.hour)
        clock = f"{instant.hour % 12 or 12}:{instant.minute:02}"
        return self.times_from_hour[start_hour].format(clock=clock)

    def format_date_time(self, instant: datetime.datetime) -> str:
        return self.templates.date_time.format(
            day=instant.day, month=self.months[instant.month - 1], time=self.format_time(instant)
        )


@cache
def load_vocabulary(language: AppLanguage) -> Vocabulary:
    return Vocabulary.model_validate_json((SENTENCES_DIRECTORY / f"{language}.json").read_bytes())
