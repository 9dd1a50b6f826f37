"""The `fillgate` command."""

import json
from pathlib import Path

import typer

from fillgate.main import build_api

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_command() -> None:
    """Administer a Fillgate server."""


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_api().openapi(), indent=2) + "\n", encoding="utf-8")
