import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dev import demo_data
from dev.seed import seed_empty_database
from nods.audit.checks import find_mismatches
from tests.helpers import START_TIME


@pytest.mark.parametrize("now", [START_TIME, datetime(2027, 3, 29, 0, 5, tzinfo=UTC)])
def test_seed_writes_six_weeks_of_history_that_passes_the_audit(api, now):
    asyncio.run(seed_empty_database(api.settings, now))

    [history] = api.run_sql(
        "SELECT count(DISTINCT group_id), min(created_at), max(created_at) FROM gifts"
    )
    assert history["count"] == 3
    assert history["min"] < now - timedelta(weeks=5) < history["max"] <= now
    assert api.count_rows("weekly_titles") > 0
    assert api.count_rows("invites") == len(demo_data.INVITES)
    assert api.count_rows("gift_requests") == len(demo_data.REQUESTS)
    assert find_mismatches(api.settings.database_url) == []


def test_seed_leaves_a_database_with_users_unchanged(api, ann):
    asyncio.run(seed_empty_database(api.settings, START_TIME))

    assert api.count_rows("users") == 1
