import pytest

from tests.notifications.helpers import (
    register_token,
    wait_for_push_messages,
)


@pytest.fixture
def bo_token(api, bo):
    """Register "bo-token" for Bo, and let no message of this test reach the next."""
    register_token(bo, "bo-token").raise_for_status()
    yield
    wait_for_push_messages(api)
