from collections.abc import MutableMapping
from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from cachetools import LRUCache

from nods.errors import RateLimitError

WINDOW = timedelta(minutes=1)
MAX_TRACKED_USERS = 50_000


class WriteRateLimiter:
    """Counts each user's writes on this worker, in a window that starts at the first one."""

    def __init__(self, max_writes_per_minute: int) -> None:
        self._max_writes = max_writes_per_minute
        self._windows: MutableMapping[UUID, tuple[datetime, int]] = LRUCache(MAX_TRACKED_USERS)

    def record_write(self, user_id: UUID, now: datetime) -> None:
        window_start, write_count = self._windows.get(user_id, (now, 0))
        if not window_start <= now < window_start + WINDOW:
            window_start, write_count = now, 0
        if write_count >= self._max_writes:
            raise RateLimitError(
                "You’re going a little fast, so please try again in a minute.",
                code="too_many_writes",
                retry_after_seconds=ceil((window_start + WINDOW - now).total_seconds()),
            )
        self._windows[user_id] = (window_start, write_count + 1)
