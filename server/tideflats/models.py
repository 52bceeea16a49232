"""Imports every model, so that `metadata` describes the whole schema."""

from tideflats.core.database import Base

metadata = Base.metadata
