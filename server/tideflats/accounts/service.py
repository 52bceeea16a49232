import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.accounts.models import User
from tideflats.accounts.schemas import ProfileUpdate
from tideflats.core.errors import ConflictError, NotFoundError
from tideflats.core.events import emit_resource_changed

PROFILE_TAG = "Profile"
_ACTIVE_EDITORS = select(User).where(User.is_editor, User.deleted_at.is_(None)).order_by(User.email)


async def get_or_create_user(db: AsyncSession, email: str) -> User:
    """`email` must be normalised, as the EmailAddress field type does."""
    await db.execute(insert(User).values(email=email).on_conflict_do_nothing())
    result = await db.scalars(select(User).where(User.email == email, User.deleted_at.is_(None)))
    return result.one()


async def update_profile(db: AsyncSession, user: User, update: ProfileUpdate) -> None:
    for name in update.model_fields_set:
        setattr(user, name, getattr(update, name))
    await emit_resource_changed(db, PROFILE_TAG, user_id=user.id)


async def list_editors(db: AsyncSession) -> Sequence[User]:
    return (await db.scalars(_ACTIVE_EDITORS)).all()


async def grant_editor(db: AsyncSession, email: str) -> User:
    """Creates the account if needed, so an editor can be named before their first sign-in."""
    user = await get_or_create_user(db, email)
    user.is_editor = True
    await emit_resource_changed(db, PROFILE_TAG, user_id=user.id)
    return user


async def remove_editor(db: AsyncSession, user_id: uuid.UUID) -> None:
    # The row locks keep two editors from removing each other at the same time.
    editors = (await db.scalars(_ACTIVE_EDITORS.with_for_update(key_share=True))).all()
    user = next((editor for editor in editors if editor.id == user_id), None)
    if user is None:
        raise NotFoundError("That person isn’t an editor.")
    if len(editors) == 1:
        raise ConflictError("Add another editor before removing the last one.", code="last_editor")
    user.is_editor = False
    await emit_resource_changed(db, PROFILE_TAG, user_id=user.id)
