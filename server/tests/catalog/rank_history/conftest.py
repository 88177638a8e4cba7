from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2027, 3, 31, 12, tzinfo=UTC))
