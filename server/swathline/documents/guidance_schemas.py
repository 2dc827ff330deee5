"""The content of guidance line documents."""

from swathline.documents.field_schemas import ChildContent
from swathline.jobs.job_schemas import LineCopy


class GuidanceLineContent(LineCopy, ChildContent):
    is_migrated: bool = False
