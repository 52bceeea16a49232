"""Imports every model, so that `metadata` describes the whole schema."""

# ruff: noqa: F401
import tideflats.accounts.models
import tideflats.archive.models
import tideflats.audit.models
import tideflats.auth.models
import tideflats.billing.models
import tideflats.boards.models
import tideflats.community.models
import tideflats.contacts.models
import tideflats.core.media
import tideflats.core.rate_limits
import tideflats.documents.models
import tideflats.notices.models
import tideflats.passkeys.models
import tideflats.push.models
import tideflats.reference_data.models
import tideflats.spins.models
import tideflats.tapes.models
import tideflats.timebook.models
import tideflats.vessels.models
from tideflats.core.database import Base

metadata = Base.metadata
