"""Composes the readings. The text is a function of the date, the language and the rashi alone."""

import datetime

from dinavani.codes import AppLanguage
from dinavani.horoscope.gochara import RULES, Status, compute_placements
from dinavani.horoscope.transits import RASHI_COUNT, Planet, Transits
from dinavani.horoscope.vocabulary import Vocabulary, load_vocabulary
from dinavani.schemas import Horoscope

MAX_SENTENCE_COUNT = 5
CHANDRASHTAMA_HOUSE = 8
WEEKDAY_LORDS = list(Planet)


class ReadingComposer:
    def __init__(self, transits: Transits, vocabulary: Vocabulary, janma_rashi: int) -> None:
        self._transits = transits
        self._vocabulary = vocabulary
        self._templates = vocabulary.templates
        self._janma_rashi = janma_rashi
        self._placements = compute_placements(transits.rashis, janma_rashi)
        self._moon = self._placements[Planet.MOON]
        self._weekday = transits.date.isoweekday() % 7

    def compose_text(self) -> str:
        """The Moon's house keeps the rashis distinct, and the weekday keeps the days distinct."""
        sentences = [self._describe_moon(), *self._describe_moon_timing(), self._describe_weekday()]
        if len(sentences) + 1 < MAX_SENTENCE_COUNT:
            sentences.append(self._describe_planet(self._templates.planet, self._select_planet()))
        sentences.append(self._describe_nakshatra())
        return " ".join(sentences)

    def _describe_moon(self) -> str:
        is_obstructed = self._moon.status is Status.OBSTRUCTED
        template = self._templates.moon_obstructed if is_obstructed else self._templates.moon
        return template.format(
            rashi=self._vocabulary.rashis[self._janma_rashi],
            house=self._vocabulary.houses[self._moon.house - 1],
            theme=self._vocabulary.moon_themes[self._moon.house - 1],
        )

    def _describe_moon_timing(self) -> list[str]:
        """Return up to two sentences: the date's change of rashi, and Chandrashtama."""
        transits = self._transits
        next_house = self._moon.house % RASHI_COUNT + 1
        changes_later = transits.next_ingress.date() == transits.date
        sentences = []
        if transits.previous_ingress.date() == transits.date:
            sentences.append(self._describe_past_ingress())
        if changes_later:
            sentences.append(self._describe_next_ingress(next_house))
        if self._moon.house == CHANDRASHTAMA_HOUSE:
            sentences.append(
                self._describe_chandrashtama(transits.previous_ingress, transits.next_ingress)
            )
        if changes_later and next_house == CHANDRASHTAMA_HOUSE:
            sentences.append(
                self._describe_chandrashtama(transits.next_ingress, transits.second_next_ingress)
            )
        return sentences

    def _describe_past_ingress(self) -> str:
        time = self._vocabulary.format_time(self._transits.previous_ingress)
        if self._moon.house == CHANDRASHTAMA_HOUSE + 1:
            return self._templates.chandrashtama_ended.format(time=time)
        return self._templates.moon_ingress_past.format(time=time)

    def _describe_next_ingress(self, next_house: int) -> str:
        return self._templates.moon_ingress_ahead.format(
            time=self._vocabulary.format_time(self._transits.next_ingress),
            house=self._vocabulary.houses[next_house - 1],
            theme=self._vocabulary.moon_themes[next_house - 1],
        )

    def _describe_chandrashtama(self, start: datetime.datetime, end: datetime.datetime) -> str:
        return self._templates.chandrashtama.format(
            start=self._vocabulary.format_date_time(start),
            end=self._vocabulary.format_date_time(end),
        )

    def _describe_weekday(self) -> str:
        lord = WEEKDAY_LORDS[self._weekday]
        if lord is Planet.MOON:  # The first sentence already gives the Moon's house.
            return self._templates.monday
        return self._describe_planet(self._templates.weekday_lord, lord)

    def _select_planet(self) -> Planet:
        """Rotate daily through the planets not yet named, preferring the favourable ones."""
        candidates = [
            planet for planet in Planet if planet not in (Planet.MOON, WEEKDAY_LORDS[self._weekday])
        ]
        favourable_candidates = [
            planet for planet in candidates if self._placements[planet].status is Status.FAVOURABLE
        ]
        rotation = favourable_candidates or candidates
        return rotation[self._transits.date.toordinal() % len(rotation)]

    def _describe_planet(self, template: str, planet: Planet) -> str:
        placement = self._placements[planet]
        terms = self._vocabulary.planets[planet]
        return template.format(
            weekday=self._vocabulary.weekdays[self._weekday],
            planet=terms.name,
            house=self._vocabulary.houses[placement.house - 1],
            effect=terms.effects[placement.status],
        )

    def _describe_nakshatra(self) -> str:
        nakshatra = self._transits.moon_nakshatra
        return self._templates.nakshatra.format(
            nakshatra=self._vocabulary.nakshatras[nakshatra],
            activity=self._vocabulary.nakshatra_activities[RULES.nakshatra_classes[nakshatra]],
        )


def compose_horoscopes(transits: Transits, language: AppLanguage) -> list[Horoscope]:
    vocabulary = load_vocabulary(language)
    return [
        Horoscope(
            date=transits.date,
            language=language,
            rashi=rashi,
            text=ReadingComposer(transits, vocabulary, rashi).compose_text(),
        )
        for rashi in range(RASHI_COUNT)
    ]
