from datetime import UTC, datetime, timedelta


class ManualClock:
    def __init__(self, time=None):
        self._time = time or datetime.now(UTC)

    def get_time(self):
        return self._time

    def advance_time(self, **duration):
        self._time += timedelta(**duration)
