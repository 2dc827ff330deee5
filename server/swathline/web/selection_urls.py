from datetime import date
from urllib.parse import urlencode

from swathline.listings.selection import JobSelection


def build_selection_url(path: str, selection: JobSelection, **changes: object) -> str:
    """`changes` replace members of `selection`. The URL is of the first page unless they say so."""
    changed_selection = selection.model_copy(update={"page": 1, **changes})
    query = urlencode(changed_selection.model_dump(by_alias=True, exclude_defaults=True))
    return f"{path}?{query}" if query else path


def build_year_url(path: str, selection: JobSelection, year: int) -> str:
    dates = {"first_date": date(year, 1, 1), "last_date": date(year, 12, 31)}
    return build_selection_url(path, selection, **dates)
