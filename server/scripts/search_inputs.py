from argparse import ArgumentParser
from pathlib import Path

from pydantic import BaseModel, TypeAdapter, ValidationError

REPOSITORY_ROOT = Path(__file__).parents[2]


class LabeledQuery(BaseModel, coerce_numbers_to_str=True):
    query: str
    expected_ids: list[str]
    kind: str = "other"


def parse_inputs(description: str | None) -> tuple[list[Path], list[LabeledQuery]]:
    """Return the page files and the queries that the command line names."""
    parser = ArgumentParser(
        description=description, epilog="Paths are relative to the repository root."
    )
    parser.add_argument(
        "pages_directory",
        type=REPOSITORY_ROOT.joinpath,
        help="LibriVox API responses, as .json or .json.gz",
    )
    parser.add_argument(
        "queries", type=REPOSITORY_ROOT.joinpath, help="a JSON list of {query, expected_ids, kind}"
    )
    arguments = parser.parse_args()
    page_paths = sorted(
        [*arguments.pages_directory.glob("*.json"), *arguments.pages_directory.glob("*.json.gz")]
    )
    if not page_paths:
        parser.error(f"{arguments.pages_directory} has no .json or .json.gz file")
    try:
        return page_paths, TypeAdapter(list[LabeledQuery]).validate_json(
            arguments.queries.read_bytes()
        )
    except (OSError, ValidationError) as error:
        parser.error(f"cannot read {arguments.queries}: {error}")
