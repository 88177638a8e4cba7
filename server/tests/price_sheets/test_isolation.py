import os
import sys
from functools import partial

import pytest

from aisleworth.price_sheets import isolation
from aisleworth.price_sheets.errors import FileTooComplexError
from aisleworth.price_sheets.isolation import run_isolated


async def test_runs_in_another_process():
    assert await run_isolated(os.getpid) != os.getpid()


async def test_refuses_work_above_the_time_limit(monkeypatch):
    monkeypatch.setattr(isolation, "CPU_LIMIT_SECONDS", 0.1)

    with pytest.raises(FileTooComplexError, match="seconds"):
        await run_isolated(partial(sum, range(10**12)))


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux limits the address space")
async def test_refuses_work_above_the_memory_limit():
    with pytest.raises(FileTooComplexError, match="memory"):
        await run_isolated(partial(bytearray, 1024**3))
