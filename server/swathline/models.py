"""Imports every model, so that `metadata` describes the whole schema."""

import swathline.auth.models
import swathline.jobs.models
import swathline.rate_limits.models  # noqa: F401
from swathline.database import Base

metadata = Base.metadata
