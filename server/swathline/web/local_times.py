"""Wall-clock times at a stored UTC offset, matching the app's `utils/time.js`."""

from datetime import date, datetime, timedelta, timezone

from swathline.jobs.job_schemas import Job, Summary


def get_time_zone(utc_offset_minutes: int) -> timezone:
    return timezone(timedelta(minutes=utc_offset_minutes))


def format_date(time: datetime, utc_offset_minutes: int) -> str:
    return format_calendar_date(time.astimezone(get_time_zone(utc_offset_minutes)))


def format_time(time: datetime, utc_offset_minutes: int) -> str:
    local_time = time.astimezone(get_time_zone(utc_offset_minutes))
    return f"{local_time:%I:%M\N{NO-BREAK SPACE}%p}".removeprefix("0")


def format_date_time(time: datetime, utc_offset_minutes: int) -> str:
    return f"{format_date(time, utc_offset_minutes)}, {format_time(time, utc_offset_minutes)}"


def format_utc_offset(utc_offset_minutes: int) -> str:
    hours, minutes = divmod(abs(utc_offset_minutes), 60)
    return f"UTC{'-' if utc_offset_minutes < 0 else '+'}{hours:02}:{minutes:02}"


def format_calendar_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_date_range(first_date: date | None, last_date: date | None) -> str:
    if first_date is None or last_date is None:
        if first_date:
            return f"From {format_calendar_date(first_date)}"
        return f"Until {format_calendar_date(last_date)}" if last_date else "All dates"
    if (first_date, last_date) == (date(first_date.year, 1, 1), date(first_date.year, 12, 31)):
        return str(first_date.year)
    if first_date == last_date:
        return format_calendar_date(first_date)
    return f"{format_calendar_date(first_date)} to {format_calendar_date(last_date)}"


def get_reentry_time(job: Job, summary: Summary) -> datetime | None:
    """Return the time on the field's clock, rounded up to the minute, which 1.0.0 did not do."""
    if summary.reentry_at is None:
        return None
    offset = summary.reentry_utc_offset_minutes
    if offset is None:
        offset = summary.days[-1].utc_offset_minutes if summary.days else job.utc_offset_minutes
    time = summary.reentry_at + timedelta(minutes=1) - timedelta.resolution
    return time.astimezone(get_time_zone(offset)).replace(second=0, microsecond=0)


def get_utc_offset_minutes(time: datetime) -> int:
    return (time.utcoffset() or timedelta()) // timedelta(minutes=1)


def format_work_dates(job: Job, summary: Summary) -> str:
    """Return the first and last day of the work or, without any, the day of the job's creation."""
    if not summary.days:
        return format_date(job.created_at, job.utc_offset_minutes)
    first_date, last_date = (
        format_date(day.started_at, day.utc_offset_minutes)
        for day in (summary.days[0], summary.days[-1])
    )
    return first_date if first_date == last_date else f"{first_date} to {last_date}"
