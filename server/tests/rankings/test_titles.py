from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from nods.rankings.job import COMMIT_GRACE_PERIOD, JOB_ID, run_titles_job
from tests.helpers import get_json, run_concurrently
from tests.sockets.client import connect_socket

NEXT_MONDAY = datetime(2027, 1, 18, tzinfo=UTC)


def run_job(api, now=None):
    if now is not None:
        api.clock.fixed_time = now + COMMIT_GRACE_PERIOD
    api.client.portal.call(run_titles_job, api.context)


def get_titles(actor, group_id, **parameters):
    return get_json(actor.get(f"/groups/{group_id}/titles", params=parameters))


def list_generous_weeks(api):
    rows = api.run_sql(
        "SELECT week_start, value FROM weekly_titles WHERE title = 'Most Generous' ORDER BY 1"
    )
    return [(row["week_start"].isoformat(), row["value"]) for row in rows]


def set_time_zone(api, group_id, time_zone):
    api.run_sql("UPDATE groups SET time_zone = %s WHERE id = %s", time_zone, group_id)


def test_last_weeks_titles_show_with_the_leaderboard_off(api, ann, bo, cy, group_id):
    get_json(ann.give(group_id, bo, 20))
    get_json(bo.give(group_id, ann, 1))
    get_json(bo.give(group_id, cy, 1))

    run_job(api, NEXT_MONDAY)

    items = get_titles(cy, group_id)["items"]
    assert [
        (item["title"], item["userId"], item["value"], item["weekStart"]) for item in items
    ] == [
        ("Most Generous", ann.id, 20, "2027-01-11"),
        ("Most Thankers", bo.id, 2, "2027-01-11"),
    ]


def test_tie_between_gifts_with_one_timestamp_goes_to_the_earlier_gift(api, ann, bo, cy, group_id):
    get_json(cy.give(group_id, bo, 10))
    get_json(ann.give(group_id, bo, 10))

    run_job(api, NEXT_MONDAY)

    assert [item["userId"] for item in get_titles(bo, group_id)["items"]] == [cy.id, cy.id]


@pytest.mark.parametrize(
    ("time_zone", "utc_offset_hours"),
    [("UTC", 0), ("Pacific/Kiritimati", 14), ("Asia/Kathmandu", 5.75), ("Pacific/Pago_Pago", -11)],
)
def test_week_is_awarded_from_local_midnight(api, ann, bo, time_zone, utc_offset_hours):
    group_id = api.create_group(ann, bo, time_zone=time_zone)
    midnight = NEXT_MONDAY - timedelta(hours=utc_offset_hours)
    get_json(ann.give(group_id, bo, 5))

    run_job(api, midnight - timedelta(seconds=1))
    weeks_before_midnight = list_generous_weeks(api)
    run_job(api, midnight)

    assert weeks_before_midnight == []
    assert list_generous_weeks(api) == [("2027-01-11", 5)]


def test_gift_at_midnight_belongs_to_the_new_week(api, ann, bo, group_id):
    api.clock.fixed_time = NEXT_MONDAY - timedelta(microseconds=1)
    get_json(ann.give(group_id, bo, 5))
    api.clock.fixed_time = NEXT_MONDAY
    get_json(ann.give(group_id, bo, 7))

    run_job(api, NEXT_MONDAY + timedelta(weeks=1))

    assert list_generous_weeks(api) == [("2027-01-11", 5), ("2027-01-18", 7)]


def test_job_catches_up_after_downtime_and_skips_weeks_without_gifts(api, ann, bo, group_id):
    for amount, week_count in [(5, 1), (6, 3), (7, 2)]:
        get_json(ann.give(group_id, bo, amount))
        api.clock.advance(weeks=week_count)

    run_job(api)

    assert list_generous_weeks(api) == [("2027-01-11", 5), ("2027-01-18", 6), ("2027-02-08", 7)]


def test_concurrent_jobs_award_each_title_once(api, ann, bo, group_id):
    get_json(ann.give(group_id, bo, 5))
    api.clock.advance(weeks=1)

    run_concurrently(*[partial(run_job, api)] * 4)

    assert api.count_rows("weekly_titles") == 2


@pytest.mark.parametrize(
    ("old_time_zone", "new_time_zone", "expected"),
    [
        ("UTC", "America/Los_Angeles", [("2027-01-11", 5), ("2027-01-18", 7)]),
        ("America/Los_Angeles", "UTC", [("2027-01-11", 12)]),
    ],
)
def test_time_zone_change_counts_each_gift_once(
    api, ann, bo, old_time_zone, new_time_zone, expected
):
    group_id = api.create_group(ann, bo, time_zone=old_time_zone)
    get_json(ann.give(group_id, bo, 5))
    api.clock.fixed_time = NEXT_MONDAY + timedelta(hours=2)
    get_json(ann.give(group_id, bo, 7))
    run_job(api, NEXT_MONDAY + timedelta(hours=9))

    set_time_zone(api, group_id, new_time_zone)
    run_job(api, NEXT_MONDAY + timedelta(weeks=2))

    assert list_generous_weeks(api) == expected


def test_deleted_group_gets_no_titles(api, ann, bo, group_id):
    get_json(ann.give(group_id, bo, 5))
    api.run_sql("UPDATE groups SET deleted_at = %s", api.clock.now())

    run_job(api, NEXT_MONDAY)

    assert api.count_rows("weekly_titles") == 0


def test_job_runs_after_every_quarter_of_an_hour(api):
    trigger = api.context.scheduler.get_job(JOB_ID).trigger

    first_time = trigger.get_next_fire_time(None, NEXT_MONDAY)
    second_time = trigger.get_next_fire_time(first_time, first_time)

    assert first_time - COMMIT_GRACE_PERIOD >= NEXT_MONDAY
    assert second_time - first_time == timedelta(minutes=15)


def test_job_is_due_at_startup(api):
    assert api.context.scheduler.get_job(JOB_ID).next_run_time <= datetime.now(UTC)


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ("2027-01-25", "2027-02-08", None)),
        ({"weekStart": "2027-01-25"}, ("2027-01-11", "2027-01-25", "2027-02-08")),
        ({"weekStart": "2027-01-11"}, (None, "2027-01-11", "2027-01-25")),
        ({"weekStart": "2027-01-17"}, (None, "2027-01-11", "2027-01-25")),
    ],
)
def test_adjacent_weeks_skip_weeks_without_titles(api, ann, bo, group_id, parameters, expected):
    for week_count in (2, 3):
        get_json(ann.give(group_id, bo, 5))
        api.clock.advance(weeks=week_count)
    run_job(api)

    body = get_titles(bo, group_id, **parameters)

    assert (body["previousWeekStart"], body["weekStart"], body["nextWeekStart"]) == expected


def test_members_get_one_event_however_many_weeks_are_awarded(api, ann, bo, group_id):
    for _ in range(2):
        get_json(ann.give(group_id, bo))
        api.clock.advance(weeks=1)

    with connect_socket(api, bo) as socket:
        run_job(api)
        run_job(api)

        assert socket.receive_event_types() == ["group_changed"]
