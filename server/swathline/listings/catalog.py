"""The fields and names of an account, which every list needs whatever its filters."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from functools import cached_property, lru_cache
from typing import Literal
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, sessionmaker

from swathline.auth.models import User
from swathline.context import Context
from swathline.database import begin_snapshot
from swathline.jobs.job_schemas import Job
from swathline.listings.models import FieldListing, JobListing
from swathline.listings.text import build_search_text, build_sort_key
from swathline.maps.shapes import MapShape
from swathline.sync.models import StoredTombstone

CACHED_CATALOG_COUNT = 32


@dataclass(frozen=True)
class FarmField:
    """A field without a document is described by the copy in its latest job."""

    id: UUID
    name: str
    customer: str
    area_m2: float
    shape: MapShape | None
    status: Literal["backed_up", "not_backed_up", "deleted"]

    @cached_property
    def search_text(self) -> str:
        return build_search_text(self.name)


@dataclass(frozen=True)
class FieldOption:
    """A field that has jobs. `customer_keys` holds the customers of those jobs."""

    # The field's id as text, since formatting hundreds of UUIDs would slow each page.
    value: str
    label: str
    customer_keys: frozenset[str]


@dataclass(frozen=True)
class Catalog:
    """Each dictionary is in alphabetical order. A name has its most frequent spelling."""

    user_id: UUID
    fields_by_id: dict[UUID, FarmField]
    field_options: list[FieldOption]
    customers_by_key: dict[str, str]
    operators_by_key: dict[str, str]
    products_by_key: dict[str, str]
    # Newest first; empty when the account has no job.
    years: list[int]

    def list_field_options(self, customer_key: str) -> list[FieldOption]:
        return [
            item
            for item in self.field_options
            if not customer_key or customer_key in item.customer_keys
        ]

    def get_field_name(self, job: Job) -> str | None:
        """Return the name that the job's field has now."""
        if job.field_id and (field := self.fields_by_id.get(job.field_id)):
            return field.name
        return job.field.name if job.field else None


def get_catalog(context: Context, user: User) -> Catalog:
    return read_catalog(context.database, user.id, user.last_revision)


@lru_cache(maxsize=CACHED_CATALOG_COUNT)
def read_catalog(database: sessionmaker[Session], user_id: UUID, revision: int) -> Catalog:
    """`revision` is part of the cache key only: every change of the account raises it."""
    with begin_snapshot(database) as session:
        fields = sorted(
            read_fields(session, user_id), key=lambda item: (build_sort_key(item.name), item.id)
        )
        dates: list[date] = list(
            session.scalars(
                select(func.unnest(JobListing.day_dates))
                .where(JobListing.user_id == user_id)
                .distinct()
            )
        )
        return Catalog(
            user_id=user_id,
            fields_by_id={field.id: field for field in fields},
            field_options=read_field_options(session, user_id, fields),
            customers_by_key=read_names(
                session, user_id, JobListing.customer_key, JobListing.customer
            ),
            operators_by_key=read_names(
                session, user_id, JobListing.operator_key, JobListing.operator
            ),
            products_by_key=read_names(
                session,
                user_id,
                func.unnest(JobListing.product_keys),
                func.unnest(JobListing.product_names),
            ),
            years=sorted({day.year for day in dates}, reverse=True),
        )


def read_names(
    session: Session, user_id: UUID, key: SQLColumnExpression[str], name: SQLColumnExpression[str]
) -> dict[str, str]:
    pairs = (
        select(key.label("key"), name.label("name")).where(JobListing.user_id == user_id).subquery()
    )
    statement = (
        select(pairs.c.key, pairs.c.name)
        .where(pairs.c.key != "")
        .group_by(pairs.c.key, pairs.c.name)
        .order_by(func.count(), pairs.c.name.desc())
    )
    # The last spelling of a key, which is the most frequent, replaces the others.
    names_by_key: dict[str, str] = dict(session.execute(statement).all())
    return dict(sorted(names_by_key.items(), key=lambda item: (build_sort_key(item[1]), item[0])))


def read_field_options(
    session: Session, user_id: UUID, fields: list[FarmField]
) -> list[FieldOption]:
    """Fields of one name are distinguished by their customer."""
    statement = (
        select(JobListing.field_id, func.array_agg(JobListing.customer_key.distinct()))
        .where(JobListing.user_id == user_id)
        .group_by(JobListing.field_id)
    )
    customer_keys_by_id = dict(session.execute(statement).all())
    name_counts = Counter(field.name for field in fields)
    return [
        FieldOption(
            str(field.id),
            f"{field.name} ({field.customer})"
            if field.customer and name_counts[field.name] > 1
            else field.name,
            frozenset(customer_keys_by_id[field.id]),
        )
        for field in fields
        if field.id in customer_keys_by_id
    ]


def read_fields(session: Session, user_id: UUID) -> list[FarmField]:
    documents = select(
        FieldListing.id,
        FieldListing.name,
        FieldListing.customer,
        FieldListing.area_m2,
        FieldListing.shape,
    ).where(FieldListing.user_id == user_id)
    deleted_ids = select(StoredTombstone.id).where(
        StoredTombstone.user_id == user_id, StoredTombstone.kind == "field"
    )
    copies = (
        select(
            JobListing.field_id.label("id"),
            JobListing.field_name.label("name"),
            JobListing.customer,
            JobListing.field_area_m2.label("area_m2"),
            JobListing.shape,
            JobListing.field_id.in_(deleted_ids).label("is_deleted"),
        )
        .where(JobListing.user_id == user_id)
        .where(JobListing.field_id.is_not(None), JobListing.field_area_m2.is_not(None))
        .where(JobListing.field_id.not_in(documents.with_only_columns(FieldListing.id)))
        .ext(distinct_on(JobListing.field_id))
        .order_by(JobListing.field_id, JobListing.ended_at.desc())
    )
    return [FarmField(*row, "backed_up") for row in session.execute(documents)] + [
        FarmField(
            row.id,
            row.name,
            row.customer,
            row.area_m2,
            row.shape,
            "deleted" if row.is_deleted else "not_backed_up",
        )
        for row in session.execute(copies)
    ]
