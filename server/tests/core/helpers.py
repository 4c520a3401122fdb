from contextlib import contextmanager
from dataclasses import replace

from fastapi.testclient import TestClient

from nods.app import create_app
from tests.helpers import build_settings


@contextmanager
def connect_to_other_app(api, user, database_url, **settings):
    """Yield `user` as a client of a second app, which has its own pools and limits."""
    app = create_app(
        build_settings(database_url, **settings),
        clock=api.clock,
        mailer=api.mailer,
        push_gateway=None,
    )
    with TestClient(app) as client:
        yield replace(user, client=client)
