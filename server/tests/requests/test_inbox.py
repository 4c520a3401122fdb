import pytest

from nods.requests.views import PAGE_SIZE
from tests.actions import (
    block_user,
    create_request,
    decline_request,
    delete_group,
    leave_group,
    list_requests,
)
from tests.helpers import assert_error


def get_ids(requests):
    return [request["id"] for request in requests]


def list_all_pages(actor, direction):
    pages = [list_requests(actor, direction)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(list_requests(actor, direction, cursor=cursor))
    return pages


def test_directions_separate_the_viewers_requests(ann, bo, cy, group_id):
    outgoing_request = create_request(ann, group_id, bo)
    incoming_request = create_request(cy, group_id, ann)
    create_request(bo, group_id, cy)

    assert list_requests(ann, "outgoing")["items"] == [outgoing_request]
    assert list_requests(ann, "incoming")["items"] == [incoming_request]


def test_open_requests_come_first_and_are_counted(api, ann, bo, group_id):
    expired_request = create_request(ann, group_id, bo)
    api.clock.advance(days=7)
    older_request, newer_request, declined_request = (
        create_request(ann, group_id, bo, amount=amount) for amount in (1, 2, 3)
    )
    decline_request(bo, declined_request)

    page = list_requests(bo, "incoming")

    expected_order = [newer_request, older_request, declined_request, expired_request]
    assert get_ids(page["items"]) == get_ids(expected_order)
    assert page["openCount"] == 2


@pytest.mark.parametrize("open_count", [0, PAGE_SIZE, PAGE_SIZE + 2])
def test_pages_have_no_repeat_and_no_gap(api, ann, bo, open_count):
    group_ids = [api.create_group(ann, bo) for _ in range(7)]

    def create_requests(request_count):
        return [
            create_request(ann, group_ids[index // 5], bo, amount=index + 1)
            for index in range(request_count)
        ]

    expired_requests = create_requests(31)
    api.clock.advance(days=7)
    open_requests = create_requests(open_count)

    pages = list_all_pages(bo, "incoming")

    listed_requests = [request for page in pages for request in page["items"]]
    assert get_ids(listed_requests) == get_ids(reversed(expired_requests + open_requests))
    assert len(pages[0]["items"]) == PAGE_SIZE
    assert {page["openCount"] for page in pages} == {open_count}


@pytest.mark.parametrize("cursor", ["junk", "open.", "closed.-1", "open." + "9" * 30, "\x00"])
def test_malformed_cursor_is_rejected(ann, cursor):
    assert_error(ann.get("/requests", params={"cursor": cursor}), 422, "invalid_cursor")


def test_former_member_no_longer_sees_the_groups_requests(ann, bo, group_id):
    create_request(ann, group_id, bo)
    leave_group(bo, group_id)

    assert list_requests(bo, "incoming")["items"] == []


def test_requests_of_a_deleted_group_are_hidden(ann, bo, group_id):
    create_request(ann, group_id, bo)
    delete_group(ann, group_id)

    assert list_requests(bo, "incoming")["items"] == []


def test_blocking_hides_the_blocked_members_earlier_requests(ann, bo, cy, group_id):
    create_request(ann, group_id, bo)
    visible_request = create_request(cy, group_id, bo)

    block_user(bo, ann)

    page = list_requests(bo, "incoming")
    assert (page["items"], page["openCount"]) == ([visible_request], 1)
