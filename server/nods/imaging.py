import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# One image at a time bounds a worker's memory, and leaves the default executor free for SMTP.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="imaging")


async def run_image_task(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run Pillow code off the event loop. Hold no database session while waiting for it."""
    return await asyncio.wrap_future(IMAGE_EXECUTOR.submit(function, *args, **kwargs))
