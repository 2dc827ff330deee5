"""Imports every model, so that `metadata` describes the whole schema."""

import swathline.auth.models
import swathline.documents.models
import swathline.jobs.models
import swathline.listings.models
import swathline.rate_limits.models
import swathline.sync.models  # noqa: F401
from swathline.database import Base

metadata = Base.metadata
