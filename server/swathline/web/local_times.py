"""Wall-clock times at a stored UTC offset, matching the app's `utils/time.js`."""

from datetime import datetime, timedelta, timezone


def get_time_zone(utc_offset_minutes: int) -> timezone:
    return timezone(timedelta(minutes=utc_offset_minutes))


def format_date(time: datetime, utc_offset_minutes: int) -> str:
    local_time = time.astimezone(get_time_zone(utc_offset_minutes))
    return f"{local_time:%b} {local_time.day}, {local_time.year}"


def format_time(time: datetime, utc_offset_minutes: int) -> str:
    local_time = time.astimezone(get_time_zone(utc_offset_minutes))
    return f"{local_time:%I:%M\N{NO-BREAK SPACE}%p}".removeprefix("0")


def format_date_time(time: datetime, utc_offset_minutes: int) -> str:
    return f"{format_date(time, utc_offset_minutes)}, {format_time(time, utc_offset_minutes)}"


def format_utc_offset(utc_offset_minutes: int) -> str:
    return get_time_zone(utc_offset_minutes).tzname(None)
