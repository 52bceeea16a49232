"""The two kinds of background work that a feature's jobs.py hands to the worker."""

import datetime as dt
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from tideflats.core.context import AppContext


@dataclass(frozen=True)
class PeriodicJob:
    """Runs when the worker becomes active, then every `interval`. Runs never overlap."""

    run: Callable[[AppContext], Awaitable[object]]
    interval: dt.timedelta


@dataclass(frozen=True)
class ContinuousJob:
    """Runs until it is cancelled. The worker restarts it, after a delay, if it ends or fails."""

    run: Callable[[AppContext], Awaitable[object]]


Job = PeriodicJob | ContinuousJob
