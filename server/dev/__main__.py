"""Development entry point: `python -m dev`."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn

from dev.app import build_dev_settings, create_dev_app, get_public_host
from dev.databases import (
    create_database,
    drop_database,
    get_database_url,
    has_database,
    migrate_database,
)
from dev.seed import seed_empty_database
from dev.server import DevServer


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m dev", description="Serve the API with fakes and control routes."
    )
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 also serves the local network")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-seed", action="store_true", help="add no demo data")
    parser.add_argument("--drop-database-on-exit", action="store_true")
    return parser.parse_args()


def ensure_database(database_url: str) -> None:
    try:
        if not has_database(database_url):
            create_database(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable ({cause}). Start it, or set DATABASE_URL.")


def run_dev_server(arguments: argparse.Namespace) -> None:
    database_url = get_database_url()
    ensure_database(database_url)
    with ExitStack() as cleanup:
        if arguments.drop_database_on_exit:
            cleanup.callback(drop_database, database_url)
        migrate_database(database_url)
        settings = build_dev_settings(
            database_url,
            default_public_url=f"http://{get_public_host(arguments.host)}:{arguments.port}",
            certificate_directory=Path(cleanup.enter_context(TemporaryDirectory())),
        )
        app = create_dev_app(settings)
        if not arguments.no_seed:
            asyncio.run(seed_empty_database(settings))
        print(f"Nods API: {settings.public_url} (sign-in codes are printed here)", flush=True)
        config = uvicorn.Config(
            app, host=arguments.host, port=arguments.port, log_level="warning", access_log=False
        )
        DevServer(config).run()


if __name__ == "__main__":
    # uvicorn raises SIGTERM again after its shutdown; the default action would skip the cleanup.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        run_dev_server(parse_arguments())
