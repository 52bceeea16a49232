import typer

from tideflats.core.commands import run_in_transaction
from tideflats.timebook.backups import rotate_all_epochs

commands = typer.Typer()


@commands.command()
def finish_restore() -> None:
    """Run after every database restore, so that phones upload what the restored copy lacks."""
    account_count = run_in_transaction(rotate_all_epochs)
    typer.echo(f"Started a new sync epoch for {account_count} timebook backups.")
