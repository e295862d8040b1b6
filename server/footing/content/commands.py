from pathlib import Path

import click
from flask.cli import AppGroup

from footing.content.files import CONTENT_DIRECTORY, ContentFileError
from footing.content.loader import load_content
from footing.database import db

content_commands = AppGroup("content", help="Manage the course content.")


@content_commands.command("load")
@click.argument(
    "directory",
    default=CONTENT_DIRECTORY,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
)
def run_load_command(directory: Path) -> None:
    """Add the questions, stages, sections and lessons that the database lacks."""
    try:
        inserted_count = load_content(directory)
    except ContentFileError as error:
        db.session.rollback()
        raise click.ClickException(str(error)) from error
    db.session.commit()
    click.echo(f"Records added: {inserted_count}")
