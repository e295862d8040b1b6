import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@contextmanager
def run_module(arguments, environment, **options):
    """Run `python -m <arguments>` in the server directory until the context exits."""
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, **options) as process:
        try:
            yield
        finally:
            process.terminate()


def wait_until(get_result):
    """Call `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result after {TIMEOUT_SECONDS} seconds."
    return result
