from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
def advance_time(time_machine):
    def advance(**duration):
        time_machine.move_to(datetime.now(UTC) + timedelta(**duration))

    return advance
