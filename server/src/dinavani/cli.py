"""The `dinavani` command."""

import json

import typer

from dinavani.app import create_app

app = typer.Typer(no_args_is_help=True, add_completion=False)


@app.callback()
def describe_command() -> None:
    """Operate the Dinavani server."""


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    print(json.dumps(create_app().openapi(), indent=2))
