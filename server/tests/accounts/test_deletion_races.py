from functools import partial

from tests.actions import create_invite
from tests.helpers import assert_error, get_json
from tests.locks import run_while_locked


def run_during_deletion(api, user, group_id, function):
    """Run `function` while the deletion holds the user's lock, and return its response."""
    invite = create_invite(user, group_id)
    deletion, response = run_while_locked(
        api, "invites", invite["id"], partial(user.delete, "/me"), function
    )
    assert deletion.status_code == 204
    return response


def test_reaction_during_deletion_is_rejected(api, ann, bo, group_id):
    path = f"/gifts/{get_json(ann.give(group_id, bo))['gift']['id']}/reactions"
    add_reaction = partial(bo.post, path, json={"emoji": "👏", "hasReacted": True})

    assert_error(run_during_deletion(api, bo, group_id, add_reaction), 401, "not_signed_in")


def test_block_during_deletion_is_rejected(api, ann, bo, group_id):
    block_user = partial(bo.put, f"/me/blocks/{ann.id}")

    assert_error(run_during_deletion(api, bo, group_id, block_user), 401, "not_signed_in")
