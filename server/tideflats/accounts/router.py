import uuid

from fastapi import APIRouter, Request

from tideflats.accounts import service
from tideflats.accounts.schemas import Editor, EditorGrant, Profile, ProfileUpdate
from tideflats.audit.service import add_audit_account
from tideflats.auth.dependencies import EDITOR_ONLY, CurrentUser
from tideflats.core.context import Context, DatabaseSession
from tideflats.spins.lookups import count_lookup

profile_router = APIRouter(prefix="/profile", tags=[service.PROFILE_TAG])
editors_router = APIRouter(prefix="/editors", tags=["Editors"], dependencies=[EDITOR_ONLY])


@profile_router.get("")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@profile_router.patch("")
async def update_profile(
    user: CurrentUser, context: Context, db: DatabaseSession, body: ProfileUpdate
) -> Profile:
    if body.work_number not in (None, user.work_number):
        # A new number counts as a lookup, because GET /spins/mine then shows its spins.
        await count_lookup(context, user)
    await service.update_profile(db, user, body)
    return Profile.model_validate(user)


@editors_router.get("")
async def list_editors(db: DatabaseSession) -> list[Editor]:
    return [Editor.model_validate(user) for user in await service.list_editors(db)]


@editors_router.post("")
async def grant_editor(request: Request, db: DatabaseSession, body: EditorGrant) -> Editor:
    user = await service.grant_editor(db, body.email)
    add_audit_account(request, user.id)
    return Editor.model_validate(user)


@editors_router.delete("/{user_id}", status_code=204)
async def remove_editor(request: Request, db: DatabaseSession, user_id: uuid.UUID) -> None:
    await service.remove_editor(db, user_id)
    add_audit_account(request, user_id)


router = APIRouter()
router.include_router(profile_router)
router.include_router(editors_router)
