"""Write the OpenAPI document: `python -m nods.openapi [output_path]`."""

import argparse
import json
from pathlib import Path

from nods.app import create_api

DEFAULT_OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path, nargs="?", default=DEFAULT_OUTPUT_PATH)
    parser.parse_args().output_path.write_text(render_openapi_document(), encoding="utf-8")
