"""Prints the API's OpenAPI document."""

import json
from pathlib import Path

from dev.settings import build_local_settings
from dozemark.main import create_app

if __name__ == "__main__":
    # The app is never started, so it opens neither the database nor the media directory.
    app = create_app(build_local_settings("postgresql://", media_directory=Path()))
    print(json.dumps(app.openapi(), indent=2))
