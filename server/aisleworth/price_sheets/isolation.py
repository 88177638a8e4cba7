"""Runs the reader in a child process, so that no file can slow or exhaust the server."""

import asyncio
import multiprocessing
import os
import resource
import signal
import sys
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from typing import TypeVar

from aisleworth.price_sheets.errors import FileTooComplexError

# CPU time is limited tightly, and elapsed time loosely, so a busy machine refuses no ordinary file.
CPU_LIMIT_SECONDS = 12
TIMEOUT_SECONDS = 50
MEMORY_LIMIT_BYTES = 768 * 1024 * 1024
MAX_PROCESS_COUNT = 4
NICENESS_INCREMENT = 10

Result = TypeVar("Result")

# Children fork from a process that has imported the server once, and start in milliseconds.
_process_context = multiprocessing.get_context("forkserver")
_process_context.set_forkserver_preload(["aisleworth.cli"])
# Starting and joining a process block, so each child has a thread that waits for it.
_waiting_threads = ThreadPoolExecutor(MAX_PROCESS_COUNT)


async def run_isolated(function: Callable[[], Result]) -> Result:
    """Call the picklable `function` in a new process. Over a limit, raise FileTooComplexError."""
    try:
        return await asyncio.wrap_future(_waiting_threads.submit(_run_in_process, function))
    except BrokenProcessPool as error:
        raise FileTooComplexError(
            f"That file takes over {CPU_LIMIT_SECONDS} seconds to read. "
            "Save the tab you need as CSV."
        ) from error
    except MemoryError as error:
        raise FileTooComplexError(
            "That file needs too much memory to read. Save the tab you need as CSV."
        ) from error


def _run_in_process(function: Callable[[], Result]) -> Result:
    with ProcessPoolExecutor(
        max_workers=1,
        mp_context=_process_context,
        initializer=_apply_limits,
        initargs=(CPU_LIMIT_SECONDS,),
    ) as executor:
        return executor.submit(function).result()


def _apply_limits(cpu_limit_seconds: float) -> None:
    os.nice(NICENESS_INCREMENT)
    # With no handler, both signals terminate the process, even during a call into a C library.
    signal.setitimer(signal.ITIMER_PROF, cpu_limit_seconds)
    signal.alarm(TIMEOUT_SECONDS)
    # macOS does not support a limit on the address space.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
