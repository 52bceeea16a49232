from fastapi import APIRouter

from tideflats.auth.dependencies import EDITOR_ONLY
from tideflats.boards.service import find_latest_version
from tideflats.community.moderation import count_reported_items
from tideflats.core.context import DatabaseSession
from tideflats.core.enums import DispatchSession
from tideflats.editor_overview.schemas import EditorOverview
from tideflats.push.service import get_push_health
from tideflats.reference_data.service import has_dispatch_schedule
from tideflats.spins.sheets import list_spin_coverage
from tideflats.vessels.radar import get_last_feed_message_time

router = APIRouter(prefix="/editor-overview", tags=["EditorOverview"], dependencies=[EDITOR_ONLY])


@router.get("")
async def get_editor_overview(db: DatabaseSession) -> EditorOverview:
    return EditorOverview(
        latest_day_board=await find_latest_version(db, DispatchSession.DAY),
        latest_night_board=await find_latest_version(db, DispatchSession.NIGHT),
        has_dispatch_schedule=await has_dispatch_schedule(db),
        spin_coverage=await list_spin_coverage(db),
        last_ais_message_at=await get_last_feed_message_time(db),
        push=await get_push_health(db),
        reported_item_count=await count_reported_items(db),
    )
