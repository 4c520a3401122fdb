"""Runs convert_photo in a child process.

Pillow holds most formats in memory whole, which is 256 MB at the pixel limit, and a thread cannot
be stopped. A child process keeps both the memory and a slow or crashing decoder out of the worker.
"""

import json
import subprocess
import sys
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from nods.errors import InvalidInputError
from nods.photos.images import DamagedPhotoError, convert_photo

SERVER_DIRECTORY = Path(__file__).parents[2]
CONVERSION_TIMEOUT_SECONDS = 30
# With this exit code, standard output holds the error's arguments as JSON instead of the photo.
INVALID_INPUT_EXIT_CODE = 65


def run_converter(upload: BinaryIO) -> bytes:
    """Return the photo as a JPEG file, or raise InvalidInputError."""
    try:
        result = subprocess.run(
            [sys.executable, "-m", __name__],
            cwd=SERVER_DIRECTORY,
            input=upload.read(),
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise DamagedPhotoError from error
    if result.returncode == INVALID_INPUT_EXIT_CODE:
        raise InvalidInputError(**json.loads(result.stdout))
    if result.returncode != 0:
        raise RuntimeError(
            f"Photo conversion failed: exit_code={result.returncode} stderr={result.stderr!r}"
        )
    return result.stdout


def main() -> int:
    try:
        sys.stdout.buffer.write(convert_photo(BytesIO(sys.stdin.buffer.read())))
    except InvalidInputError as error:
        json.dump({"detail": error.detail, "code": error.code}, sys.stdout)
        return INVALID_INPUT_EXIT_CODE
    return 0


if __name__ == "__main__":
    sys.exit(main())
