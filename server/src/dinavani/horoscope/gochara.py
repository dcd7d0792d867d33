"""Houses and vedha, by Mantreshvara's Phaladeepika, chapter 26, verses 1 to 8."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel, Field

from dinavani.horoscope.transits import RASHI_COUNT, Planet


class Status(StrEnum):
    FAVOURABLE = "favourable"
    OBSTRUCTED = "obstructed"
    UNFAVOURABLE = "unfavourable"


class VedhaRule(BaseModel):
    house_pairs: dict[int, int]
    """Each favourable house, and the house from which another planet obstructs it."""

    exempt_planet: Planet | None


class Rules(BaseModel):
    vedha: dict[Planet, VedhaRule]
    nakshatra_classes: list[str] = Field(min_length=27, max_length=27)
    """The muhurta class of each nakshatra, from Ashwini to Revati."""


RULES = Rules.model_validate_json(Path(__file__).with_name("rules.json").read_bytes())


@dataclass(frozen=True)
class Placement:
    house: int
    status: Status


def compute_status(planet: Planet, houses: dict[Planet, int]) -> Status:
    rule = RULES.vedha[planet]
    vedha_house = rule.house_pairs.get(houses[planet])
    if vedha_house is None:
        return Status.UNFAVOURABLE
    is_obstructed = any(
        house == vedha_house and other_planet != rule.exempt_planet
        for other_planet, house in houses.items()
    )
    return Status.OBSTRUCTED if is_obstructed else Status.FAVOURABLE


def compute_placements(rashis: dict[Planet, int], janma_rashi: int) -> dict[Planet, Placement]:
    """Return each planet's house, counted from 1 at `janma_rashi`, and its status there."""
    houses = {planet: (rashi - janma_rashi) % RASHI_COUNT + 1 for planet, rashi in rashis.items()}
    return {planet: Placement(houses[planet], compute_status(planet, houses)) for planet in houses}
