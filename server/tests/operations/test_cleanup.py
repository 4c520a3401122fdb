import pytest

from nods.operations.cleanup import JOB_ID, LOCK_KEY, run_cleanup_job

TABLE_NAMES = ["challenges", "auth_sessions", "device_credentials"]


@pytest.mark.parametrize(
    ("elapsed_days", "expected_row_counts"),
    [(0.5, [1, 1, 1]), (1, [0, 1, 1]), (90, [0, 0, 1]), (365, [0, 0, 0])],
)
def test_only_expired_rows_are_deleted(api, ann, elapsed_days, expected_row_counts):
    api.client.post("/auth/code", json={"email": ann.email})
    ann.post("/auth/device-credentials")
    api.clock.advance(days=elapsed_days)

    api.client.portal.call(run_cleanup_job, api.context)

    assert [api.count_rows(name) for name in TABLE_NAMES] == expected_row_counts


def test_job_is_skipped_while_another_worker_holds_the_lock(api, ann):
    api.clock.advance(days=90)

    with api.connection.transaction():
        api.run_sql("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", LOCK_KEY)
        api.client.portal.call(run_cleanup_job, api.context)

    assert api.count_rows("auth_sessions") == 1


def test_job_is_scheduled_at_startup(api):
    assert api.context.scheduler.get_job(JOB_ID).func is run_cleanup_job
