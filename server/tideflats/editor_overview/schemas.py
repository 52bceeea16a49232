import datetime as dt

from tideflats.boards.schemas import BoardVersion
from tideflats.core.schemas import ApiModel
from tideflats.push.schemas import PushHealth
from tideflats.spins.schemas import SpinCoverage


class EditorOverview(ApiModel):
    latest_day_board: BoardVersion | None
    latest_night_board: BoardVersion | None
    has_dispatch_schedule: bool
    spin_coverage: list[SpinCoverage]
    last_ais_message_at: dt.datetime | None
    push: PushHealth
    reported_item_count: int
