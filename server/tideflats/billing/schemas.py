import datetime as dt
import enum

from tideflats.billing.models import EntitlementSource
from tideflats.core.schemas import ApiModel


class EntitlementStatus(enum.StrEnum):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Entitlement(ApiModel):
    status: EntitlementStatus
    expires_at: dt.datetime | None
    source: EntitlementSource | None
    is_trial_available: bool
