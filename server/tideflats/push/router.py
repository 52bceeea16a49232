from fastapi import APIRouter

from tideflats.auth.dependencies import SIGNED_IN_ONLY, TokenSessionId
from tideflats.core.context import DatabaseSession
from tideflats.push import registrations
from tideflats.push.schemas import PushRegistrationInput

router = APIRouter(prefix="/push-registration", tags=["Push"], dependencies=[SIGNED_IN_ONLY])


@router.put("", status_code=204)
async def register_push_device(
    db: DatabaseSession, session_id: TokenSessionId, body: PushRegistrationInput
) -> None:
    """Send this session's pushes to the token, which leaves any other session."""
    await registrations.register_device(db, session_id, body)
