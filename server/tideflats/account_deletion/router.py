from fastapi import APIRouter

from tideflats.account_deletion import service
from tideflats.auth.dependencies import CurrentUser
from tideflats.core.context import Context, DatabaseSession

router = APIRouter(prefix="/account", tags=["AccountDeletion"])


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, context: Context, db: DatabaseSession) -> None:
    """Sessions, posts, replies and photos go at once; every other row within an hour."""
    await service.close_account(context, db, user)
