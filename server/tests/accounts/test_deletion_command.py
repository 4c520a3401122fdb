from uuid import uuid4

import pytest

from nods.accounts.__main__ import main
from tests.helpers import assert_error


@pytest.fixture(autouse=True)
def set_database_url(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


def test_command_deletes_the_account(ann, bo, group_id):
    assert main(["--delete", bo.id]) == 0

    assert_error(bo.get("/me"), 401, "not_signed_in")
    assert ann.get_group(group_id)["memberCount"] == 2


def test_command_fails_for_an_unknown_user(api, capsys):
    user_id = uuid4()

    assert main(["--delete", str(user_id)]) == 1
    assert capsys.readouterr().err == f"No account has user_id={user_id}\n"
