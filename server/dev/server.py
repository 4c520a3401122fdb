import signal
from types import FrameType

import uvicorn


class DevServer(uvicorn.Server):
    """Shuts down gracefully on a repeated SIGINT, which makes uvicorn skip the app's shutdown.

    Under `npm run dev`, one Ctrl+C delivers two: from the terminal and from concurrently.
    """

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        super().handle_exit(signal.SIGTERM, frame)
