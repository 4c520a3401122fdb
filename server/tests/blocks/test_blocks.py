import pytest

from tests.helpers import assert_error, get_json

pytestmark = pytest.mark.usefixtures("group_id")


def list_blocked_ids(user):
    return [person["id"] for person in get_json(user.get("/me/blocks"))["items"]]


def test_blocking_twice_lists_the_member_once(ann, bo):
    responses = [ann.put(f"/me/blocks/{bo.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_blocked_ids(ann) == get_json(ann.get("/me"))["blockedUserIds"] == [bo.id]


def test_block_is_invisible_to_the_blocked_member(ann, bo):
    ann.put(f"/me/blocks/{bo.id}")

    assert list_blocked_ids(bo) == []


def test_unblocking_removes_only_the_callers_block(ann, bo, cy):
    ann.put(f"/me/blocks/{bo.id}")
    cy.put(f"/me/blocks/{bo.id}")

    ann.delete(f"/me/blocks/{bo.id}")

    assert (list_blocked_ids(ann), list_blocked_ids(cy)) == ([], [bo.id])


def test_former_member_can_be_blocked(api, ann, bo, group_id):
    api.update_membership(group_id, bo, state="left")

    assert ann.put(f"/me/blocks/{bo.id}").status_code == 204


def test_user_from_no_shared_group_is_not_found(api, ann, outsider):
    api.create_group(outsider)

    assert_error(ann.put(f"/me/blocks/{outsider.id}"), 404, "member_not_found")


def test_blocking_oneself_is_rejected(ann):
    assert_error(ann.put(f"/me/blocks/{ann.id}"), 422, "self_block")
