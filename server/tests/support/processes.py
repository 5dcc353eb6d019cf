import asyncio
import os
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from subprocess import PIPE, STDOUT

SERVER_DIRECTORY = Path(__file__).parents[2]


@asynccontextmanager
async def run_module(*arguments):
    """Start `python -m`, with both output streams on `stdout`, and terminate it on exit."""
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        *arguments,
        env={**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY)},
        stdout=PIPE,
        stderr=STDOUT,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.communicate()
