"""The rules for one entry of a catalog file."""

import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel

from dinavani.codes import APP_LANGUAGES, AppLanguage, BroadcastLanguage, Region
from dinavani.schemas import ChannelGroup

YOUTUBE_HOSTS = ("youtube.com", "www.youtube.com", "m.youtube.com", "youtu.be")


def validate_name(name: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("must not contain a control character")
    # An editor that saves in a legacy code page replaces each Indic letter with a question mark.
    if "??" in name or "\N{REPLACEMENT CHARACTER}" in name:
        raise ValueError("has lost characters; restore the text and save the file as UTF-8")
    return unicodedata.normalize("NFC", name).replace("\N{NO-BREAK SPACE}", " ")


def validate_https_url(text: str) -> str:
    if not text.lower().startswith("https://"):
        raise ValueError("must start with https://")
    if " " in text or not text.isprintable():
        raise ValueError("must not contain spaces or invisible characters")
    url = HttpUrl(text)
    if url.username or url.password:
        raise ValueError("must not contain a user name or password")
    return str(url)


def validate_youtube_url(text: str) -> str:
    if HttpUrl(text).host not in YOUTUBE_HOSTS:
        raise ValueError(f"host must be one of {', '.join(YOUTUBE_HOSTS)}")
    return text


Name = Annotated[str, Field(min_length=1, max_length=100), AfterValidator(validate_name)]
HttpsUrl = Annotated[str, AfterValidator(validate_https_url)]
YoutubeUrl = Annotated[HttpsUrl, AfterValidator(validate_youtube_url)]


class CatalogEntry(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", str_strip_whitespace=True)

    id: str = Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=64)
    language: BroadcastLanguage

    @field_validator("*", mode="before")
    @classmethod
    def strip_whitespace(cls, value: object) -> object:
        """`str_strip_whitespace` does not apply to Literal fields."""
        return value.strip() if isinstance(value, str) else value


class StationEntry(CatalogEntry):
    name: Name
    region: Region
    stream_url: HttpsUrl


class ChannelEntry(CatalogEntry):
    names: dict[AppLanguage, Name]
    group: ChannelGroup
    stream_url: HttpsUrl | None
    external_url: YoutubeUrl | None
    order: int = Field(ge=0, le=1_000_000)

    @field_validator("names")
    @classmethod
    def require_every_language(cls, names: dict[AppLanguage, str]) -> dict[AppLanguage, str]:
        missing_languages = [language for language in APP_LANGUAGES if language not in names]
        if missing_languages:
            raise ValueError(f"has no name for {', '.join(missing_languages)}")
        return names

    @field_validator("stream_url", "external_url")
    @classmethod
    def match_url_to_group(cls, url: str | None, info: ValidationInfo) -> str | None:
        group = info.data.get("group")
        if group is None:  # `group` has its own error.
            return url
        required_field = "external_url" if group == "external" else "stream_url"
        if info.field_name == required_field and url is None:
            raise ValueError(f"is required in the {group} group")
        if info.field_name != required_field and url is not None:
            raise ValueError(f"must be null in the {group} group")
        return url
