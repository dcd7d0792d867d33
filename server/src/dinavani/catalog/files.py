"""Reads and validates a catalog file."""

import json
from collections import Counter
from pathlib import Path
from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from dinavani.catalog.definitions import CATALOGS, CatalogName
from dinavani.catalog.entries import CatalogEntry


class CatalogFileError(Exception):
    """The message has one line for each problem in the file."""

    def __init__(self, path: Path, problems: list[str]) -> None:
        super().__init__("\n".join(f"{path}: {problem}" for problem in problems))


def reject_duplicate_keys(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    """`json` would keep the last value, and silently discard an operator's edit of the first."""
    members = dict(pairs)
    for key, count in Counter(key for key, _ in pairs).items():
        if count > 1:
            owner = members.get("id") or pairs[0][1]
            raise ValueError(f"entry {owner!r}, field {key}: appears {count} times")
    return members


def describe_syntax_error(error: json.JSONDecodeError) -> str:
    text_before, text_after = error.doc[: error.pos].rstrip(), error.doc[error.pos :]
    if text_before.endswith(",") and text_after.startswith(("]", "}")):
        cause = f"Remove the comma before '{text_after[0]}'"
    elif text_after.startswith(("//", "/*", "#")):
        cause = "Remove the comment"
    else:
        cause = error.msg
    return f"line {error.lineno}, column {error.colno}: invalid JSON: {cause}"


def parse_json_file(path: Path) -> Any:
    try:
        # Given bytes, `json` accepts UTF-8 with or without a byte order mark, and UTF-16.
        return json.loads(path.read_bytes(), object_pairs_hook=reject_duplicate_keys)
    except json.JSONDecodeError as error:
        problem = describe_syntax_error(error)
    except UnicodeDecodeError as error:
        problem = f"invalid byte at offset {error.start}; save the file as UTF-8"
    except (OSError, ValueError) as error:
        problem = str(error)
    raise CatalogFileError(path, [problem])


def describe_field_error(error: ErrorDetails) -> str:
    field = ".".join(str(part) for part in error["loc"] if part != "[key]")
    message = error["msg"].removeprefix("Value error, ")
    if isinstance(error["input"], dict):
        return f"field {field}: {message}"
    return f"field {field}: {message} (got {json.dumps(error['input'], ensure_ascii=False)})"


def read_catalog_file(name: CatalogName, path: Path) -> list[CatalogEntry]:
    """Return the entries of the file, or raise CatalogFileError with all of its problems."""
    raw_entries = parse_json_file(path)
    if not isinstance(raw_entries, list) or not raw_entries:
        raise CatalogFileError(path, ["must be a JSON array with at least one entry"])

    entries = []
    problems = []
    entry_numbers_by_id: dict[str, int] = {}
    for entry_number, raw_entry in enumerate(raw_entries, start=1):
        if not isinstance(raw_entry, dict):
            problems.append(f"entry {entry_number}: must be a JSON object")
            continue
        label = f"entry {entry_number} ({raw_entry.get('id', 'no id')})"
        try:
            entry = CATALOGS[name].entry_type.model_validate(raw_entry)
        except ValidationError as error:
            problems += [f"{label}, {describe_field_error(details)}" for details in error.errors()]
            continue
        first_number = entry_numbers_by_id.setdefault(entry.id, entry_number)
        if first_number != entry_number:
            problems.append(f"{label}, field id: duplicates entry {first_number}")
        entries.append(entry)

    if problems:
        raise CatalogFileError(path, problems)
    return entries
