"""Which of an account's jobs a page or a download covers, and in which order."""

from collections.abc import Iterable
from datetime import date
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator
from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    SQLColumnExpression,
    String,
    Uuid,
    and_,
    case,
    cast,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from swathline.listings.catalog import Catalog
from swathline.listings.models import JobListing
from swathline.listings.text import build_name_key, split_search_terms
from swathline.schemas import NO_NUL_PATTERN

MAXIMUM_SEARCH_LENGTH = 200
# Above any name's length, since folding can lengthen it.
MAXIMUM_KEY_LENGTH = 1000
MAXIMUM_PAGE = 1_000_000
DEFAULT_PAGE_SIZE = 25
# A page is built in memory; this many rows are about 50 sheets of paper.
MAXIMUM_PAGE_SIZE = 1000

NameKey = Annotated[str, Field(max_length=MAXIMUM_KEY_LENGTH, pattern=NO_NUL_PATTERN)]
Search = Annotated[str, Field(max_length=MAXIMUM_SEARCH_LENGTH, pattern=NO_NUL_PATTERN)]
SortColumn = Literal[
    "date", "job", "field", "customer", "work", "product", "operator", "field_area", "area"
]


class JobSelection(BaseModel):
    """The query parameters of the job list. `from` and `to` are inclusive local dates."""

    model_config = ConfigDict(validate_by_name=True)

    search: Search = Field("", alias="q")
    first_date: date | None = Field(None, alias="from")
    last_date: date | None = Field(None, alias="to")
    customer: NameKey = ""
    field_id: UUID | None = Field(None, alias="field")
    operator: NameKey = ""
    product: NameKey = ""
    sort: SortColumn = "date"
    order: Literal["asc", "desc"] = "desc"
    page: int = Field(1, ge=1, le=MAXIMUM_PAGE)
    page_size: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAXIMUM_PAGE_SIZE, alias="size")

    @field_validator("first_date", "last_date", "field_id", mode="before")
    @classmethod
    def parse_empty_input(cls, value: object) -> object:
        return value or None

    @field_validator("customer", "operator", "product")
    @classmethod
    def normalize_name(cls, name: str) -> str:
        return build_name_key(name)

    @model_validator(mode="after")
    def sort_dates(self) -> Self:
        if self.first_date and self.last_date and self.first_date > self.last_date:
            self.first_date, self.last_date = self.last_date, self.first_date
        return self

    @property
    def has_dates(self) -> bool:
        return bool(self.first_date or self.last_date)

    @property
    def has_filters(self) -> bool:
        return self.has_dates or any(
            (self.search, self.customer, self.field_id, self.operator, self.product)
        )

    def includes_date(self, day: date) -> bool:
        return (self.first_date or date.min) <= day <= (self.last_date or date.max)

    def contains_whole_job(self) -> ColumnElement[bool]:
        return and_(
            JobListing.first_date >= (self.first_date or date.min),
            JobListing.last_date <= (self.last_date or date.max),
        )

    def sum_days(self, day_values: SQLColumnExpression[list[float]]) -> ColumnElement[Any]:
        """The sum of `day_values` over a job's selected days; null when it has none."""
        days = (
            func.unnest(JobListing.day_dates, day_values)
            .table_valued("date", "value")
            .render_derived()
        )
        return (
            select(func.sum(days.c.value, type_=Double))
            .where(days.c.date.between(self.first_date or date.min, self.last_date or date.max))
            .scalar_subquery()
        )

    def build_area_column(self) -> SQLColumnExpression[float | None]:
        """The area covered on the selected days, so that adjacent date ranges add up."""
        if not self.has_dates:
            return JobListing.area_m2
        is_unchanged = or_(self.contains_whole_job(), JobListing.area_m2.is_(None))
        return case(
            (is_unchanged, JobListing.area_m2), else_=self.sum_days(JobListing.day_areas_m2)
        )

    def build_share_column(self) -> ColumnElement[float]:
        """The share of a job's product amounts that was applied on the selected days."""
        if not self.has_dates:
            return literal(1.0)
        return case((self.contains_whole_job(), 1.0), else_=self.sum_days(JobListing.day_shares))

    def build_condition(self, catalog: Catalog) -> ColumnElement[bool]:
        conditions = [JobListing.user_id == catalog.user_id]
        if self.has_dates:
            conditions += [
                JobListing.last_date >= (self.first_date or date.min),
                JobListing.first_date <= (self.last_date or date.max),
                # The range may lie between two of a job's days.
                self.build_share_column().is_not(None),
            ]
        if self.customer:
            conditions.append(JobListing.customer_key == self.customer)
        if self.field_id:
            conditions.append(JobListing.field_id == self.field_id)
        if self.operator:
            conditions.append(JobListing.operator_key == self.operator)
        if self.product:
            conditions.append(JobListing.product_keys.contains([self.product]))
        conditions += [build_term_condition(catalog, term) for term in self.list_search_terms()]
        return and_(*conditions)

    def list_search_terms(self) -> list[str]:
        return list(dict.fromkeys(split_search_terms(self.search)))

    def build_ordering(self, catalog: Catalog) -> list[ColumnElement[Any]]:
        """Absent values come last in both directions; ties are in order of date, newest first."""
        if self.sort == "date":
            columns = (JobListing.last_date, JobListing.ended_at, JobListing.id)
            return [item.asc() if self.order == "asc" else item.desc() for item in columns]
        column = self.build_sort_column(catalog)
        return [
            (column.asc() if self.order == "asc" else column.desc()).nulls_last(),
            JobListing.ended_at.desc(),
            JobListing.id.desc(),
        ]

    def build_sort_column(self, catalog: Catalog) -> SQLColumnExpression[Any]:
        """Names are in the catalog's order, which the filters' options have too."""
        if self.sort == "field":
            field_ids = (option.value for option in catalog.field_options)
            return build_rank_column(cast(JobListing.field_id, String), field_ids)
        if self.sort == "customer":
            return build_rank_column(JobListing.customer_key, catalog.customers_by_key)
        if self.sort == "product":
            return build_rank_column(JobListing.product_keys[1], catalog.products_by_key)
        if self.sort == "operator":
            return build_rank_column(JobListing.operator_key, catalog.operators_by_key)
        columns: dict[str, SQLColumnExpression[Any]] = {
            "job": JobListing.name_sort_key,
            "work": JobListing.implement_type,
            "field_area": JobListing.field_area_m2,
            "area": self.build_area_column(),
        }
        return columns[self.sort]


def build_rank_column(
    key_column: SQLColumnExpression[str], ordered_keys: Iterable[str]
) -> ColumnElement[int]:
    """The index of the value of `key_column` in `ordered_keys`; null if it is not among them."""
    # A JSON object is searched by bisection; `array_position` would scan the keys for each job.
    ranks_by_key = literal({key: rank for rank, key in enumerate(ordered_keys)}, JSONB)
    return cast(ranks_by_key.op("->>")(key_column), Integer)


def build_term_condition(catalog: Catalog, term: str) -> ColumnElement[bool]:
    """A job also matches by the name that its field has in `catalog`, which the table shows."""
    field_ids = [field.id for field in catalog.fields_by_id.values() if term in field.search_text]
    return or_(
        JobListing.search_text.contains(term, autoescape=True),
        # With `= ANY`, tables without statistics are scanned and sorted, not read in index order.
        JobListing.field_id.in_(select(func.unnest(literal(field_ids, ARRAY(Uuid))))),
    )
