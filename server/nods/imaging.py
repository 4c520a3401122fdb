import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from nods.errors import ServiceUnavailableError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# Bounds the queue, which would otherwise keep work whose client has already timed out.
QUEUE_TIMEOUT_SECONDS = 8
# One image at a time bounds a worker's memory, and leaves the default executor free for SMTP.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="imaging")


async def run_image_task(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run Pillow code off the event loop. Hold no database session while waiting for it."""
    task = IMAGE_EXECUTOR.submit(function, *args, **kwargs)
    result = asyncio.wrap_future(task)
    await asyncio.wait([result], timeout=QUEUE_TIMEOUT_SECONDS)
    # Only a task that has not started can be cancelled.
    if task.cancel():
        raise ServiceUnavailableError
    return await result
