import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.auth.models import UserSession
from tideflats.core.database import acquire_transaction_lock
from tideflats.core.errors import UnauthorizedError
from tideflats.push.models import PushRegistration
from tideflats.push.schemas import PushRegistrationInput


async def register_device(
    db: AsyncSession, session_id: uuid.UUID, device: PushRegistrationInput
) -> None:
    """Give the token to `session_id`, taking it from any other session."""
    await acquire_transaction_lock(db, f"push-token:{device.token}")
    # The row lock keeps a concurrent sign-out from breaking the foreign key.
    session_query = select(UserSession.id).filter_by(id=session_id)
    if not await db.scalar(session_query.with_for_update(read=True, key_share=True)):
        raise UnauthorizedError
    await db.execute(
        delete(PushRegistration).where(
            PushRegistration.token == device.token, PushRegistration.session_id != session_id
        )
    )
    values = device.model_dump(by_alias=False)
    await db.execute(
        insert(PushRegistration)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=[PushRegistration.session_id], set_=values)
    )
