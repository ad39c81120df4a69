"""Writes openapi.json. Run with `python -m kitroll.openapi`."""

import json
from pathlib import Path

from kitroll.api import create_api

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
