"""The forms in which names are compared, sorted and searched, matching the app's."""

import re
import unicodedata

# Combining marks, and both apostrophes.
IGNORED_CHARACTERS = re.compile("[\u0300-\u036f'\u2019]")


def collapse_whitespace(text: str | None) -> str:
    return " ".join((text or "").split())


def get_first_line(text: str | None) -> str:
    """A customer's name is the first line; an address may follow."""
    return collapse_whitespace((text or "").strip().partition("\n")[0])


def build_name_key(name: str | None) -> str:
    """Fold `name` and remove its white space, so that "Round up" is "ROUNDUP". None gives ""."""
    return "".join(fold_text(name or "").split())


def build_customer_key(customer: str | None) -> str:
    return build_name_key(get_first_line(customer))


def fold_text(text: str) -> str:
    """Remove case, accents and apostrophes."""
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFD", text)).lower()


def build_sort_key(name: str) -> str:
    """Order "Field 2" before "field 10"."""
    return re.sub(r"\d+", lambda match: match[0].zfill(12), fold_text(name))


def build_search_text(*texts: str | None) -> str:
    return fold_text(" ".join(filter(None, texts)))


def split_search_terms(search: str) -> list[str]:
    return fold_text(search).split()
