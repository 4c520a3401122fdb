from typing import Any


def build_file_responses(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` for a body that is not JSON."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}
