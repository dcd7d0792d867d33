"""The JSON shapes that the API returns."""

import datetime
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dinavani.codes import AppLanguage

ChannelGroup = Literal["national", "regional", "external"]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Channel(ResponseModel):
    id: str
    names: dict[str, str] = Field(description="The name in each app language, by language code.")
    group: ChannelGroup
    language: str = Field(description="ISO 639 code of the broadcast language.")
    stream_url: str | None = Field(description="HLS address; null in the external group.")
    external_url: str | None = Field(
        description="YouTube address; null outside the external group."
    )
    order: int = Field(description="Ascending sort key.")


class Station(ResponseModel):
    id: str
    name: str
    language: str = Field(description="ISO 639 code of the main broadcast language.")
    region: str = Field(description="ISO 3166-2:IN code, or `national`.")
    stream_url: str


class Horoscope(ResponseModel):
    date: datetime.date
    language: AppLanguage
    rashi: int = Field(ge=0, le=11, description="0 is Mesha and 11 is Meena.")
    text: str


class Health(ResponseModel):
    status: Literal["ok"]


class ErrorDetail(ResponseModel):
    detail: str
