from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 20


def run_concurrently(function, arguments):
    """Call `function` with each argument, in threads that start together. Return the results."""
    barrier = Barrier(len(arguments), timeout=TIMEOUT_SECONDS)

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
