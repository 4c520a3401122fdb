from contextlib import ExitStack

import pytest

from tests.sockets.client import connect_socket


@pytest.fixture
def open_socket(api):
    """Open sockets that close when the test ends."""
    with ExitStack() as stack:
        yield lambda actor: stack.enter_context(connect_socket(api, actor))
