"""Which of an account's jobs a page or a download covers, and in which order."""

from datetime import date
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator
from sqlalchemy import (
    ColumnElement,
    Double,
    SQLColumnExpression,
    String,
    and_,
    case,
    cast,
    func,
    literal,
    or_,
    select,
)

from swathline.listings.models import FieldListing, JobListing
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

    def build_condition(self, user_id: UUID) -> ColumnElement[bool]:
        conditions = [JobListing.user_id == user_id]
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
        conditions += [build_term_condition(user_id, term) for term in self.list_search_terms()]
        return and_(*conditions)

    def list_search_terms(self) -> list[str]:
        return list(dict.fromkeys(split_search_terms(self.search)))

    def build_ordering(self, user_id: UUID) -> list[ColumnElement[Any]]:
        """Absent values come last in both directions; ties are in order of date, newest first."""
        if self.sort == "date":
            columns = (JobListing.last_date, JobListing.ended_at, JobListing.id)
            return [item.asc() if self.order == "asc" else item.desc() for item in columns]
        column = self.build_sort_column(user_id)
        return [
            (column.asc() if self.order == "asc" else column.desc()).nulls_last(),
            JobListing.ended_at.desc(),
            JobListing.id.desc(),
        ]

    def build_sort_column(self, user_id: UUID) -> SQLColumnExpression[Any]:
        text_columns: dict[str, SQLColumnExpression[Any]] = {
            "job": func.lower(JobListing.name),
            "field": build_field_name_column(user_id),
            "customer": JobListing.customer_key,
            "work": JobListing.implement_type,
            "product": JobListing.product_keys[1],
            "operator": JobListing.operator_key,
        }
        if self.sort in text_columns:
            return func.nullif(text_columns[self.sort], "")
        return self.build_area_column() if self.sort == "area" else JobListing.field_area_m2


def build_field_name_column(user_id: UUID) -> ColumnElement[str]:
    """The name that the job's field has now, in lower case."""
    # Read once for all jobs. A join becomes a nested loop while the tables have no statistics.
    names_by_id = (
        select(func.jsonb_object_agg(FieldListing.id, func.lower(FieldListing.name)))
        .where(FieldListing.user_id == user_id)
        .scalar_subquery()
    )
    return func.coalesce(
        names_by_id.op("->>", return_type=String)(cast(JobListing.field_id, String)),
        func.lower(JobListing.field_name),
    )


def build_term_condition(user_id: UUID, term: str) -> ColumnElement[bool]:
    """A job also matches by the name that its field has now."""
    matching_field_ids = (
        select(FieldListing.id)
        .where(FieldListing.user_id == user_id)
        .where(FieldListing.search_text.contains(term, autoescape=True))
    )
    return or_(
        JobListing.search_text.contains(term, autoescape=True),
        JobListing.field_id.in_(matching_field_ids),
    )
