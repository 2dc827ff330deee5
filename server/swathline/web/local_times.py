"""Wall-clock times at a stored UTC offset, matching the app's `utils/time.js`."""

from datetime import datetime, timedelta, timezone

from swathline.jobs.job_schemas import Job, Summary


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


def format_work_dates(job: Job, summary: Summary) -> str:
    """Return the first and last day of the work or, without any, the day of the job's creation."""
    if not summary.days:
        return format_date(job.created_at, job.utc_offset_minutes)
    first_date, last_date = (
        format_date(day.started_at, day.utc_offset_minutes)
        for day in (summary.days[0], summary.days[-1])
    )
    return first_date if first_date == last_date else f"{first_date} to {last_date}"
