"""The limit on looking up work numbers and names."""

import datetime as dt

from tideflats.core.rate_limits import RateLimit

# Slows down an account that tries to copy a list one look-up at a time.
LOOKUP_LIMIT = RateLimit("work-number-lookup", 100, dt.timedelta(hours=1), "Too many look-ups.")
