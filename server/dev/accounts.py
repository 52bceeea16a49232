"""Test logins, and routes that sign in without e-mail."""

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.mailer import InMemoryMailer
from tideflats.accounts.models import User
from tideflats.accounts.schemas import EmailAddress, ProfileUpdate
from tideflats.accounts.service import get_or_create_user
from tideflats.auth.schemas import SignInResult
from tideflats.auth.sessions import create_session
from tideflats.core.context import AppContext, Context, DatabaseSession
from tideflats.core.enums import WorkerClass
from tideflats.core.errors import NotFoundError
from tideflats.core.schemas import ApiModel


class DevLogin(ApiModel):
    email: str
    label: str
    display_name: str
    worker_class: WorkerClass
    work_number: str | None = None
    is_editor: bool = False


WORKER = DevLogin(
    email="worker@example.com",
    label="B-class worker",
    display_name="Wren Sample",
    worker_class=WorkerClass.B,
    work_number="9000001",
)
CASUAL = DevLogin(
    email="casual@example.com",
    label="Casual",
    display_name="Casey Sample",
    worker_class=WorkerClass.CASUAL,
)
SUBSCRIBER = DevLogin(
    email="subscriber@example.com",
    label="A-class subscriber",
    display_name="Sam Sample",
    worker_class=WorkerClass.A,
    work_number="9000003",
)
EDITOR = DevLogin(
    email="editor@example.com",
    label="Editor",
    display_name="Eddie Sample",
    worker_class=WorkerClass.A,
    is_editor=True,
)
DEV_LOGINS = (WORKER, CASUAL, SUBSCRIBER, EDITOR)


async def get_or_create_dev_user(db: AsyncSession, email: str) -> User:
    """A test login gets its profile when it is created, and keeps later edits."""
    user = await get_or_create_user(db, email)
    login = next((login for login in DEV_LOGINS if login.email == email), None)
    if login and user.worker_class is None:
        user.display_name = login.display_name
        user.worker_class = login.worker_class
        user.work_number = login.work_number
        user.is_editor = login.is_editor
        user.is_holiday_pay_enabled = login.worker_class is not WorkerClass.CASUAL
    return user


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        for login in DEV_LOGINS:
            await get_or_create_dev_user(db, login.email)


class DevSessionRequest(ProfileUpdate):
    email: EmailAddress
    is_editor: bool = False


class DevMail(ApiModel):
    passcode: str


router = APIRouter()


@router.get("/logins")
async def list_dev_logins() -> list[DevLogin]:
    return list(DEV_LOGINS)


@router.post("/sessions")
async def create_dev_session(
    context: Context, db: DatabaseSession, body: DevSessionRequest
) -> SignInResult:
    user = await get_or_create_dev_user(db, body.email)
    for name in body.model_fields_set:
        setattr(user, name, getattr(body, name))
    return await create_session(db, context.settings, user, "Dev tools")


@router.get("/mail")
async def get_latest_mail(context: Context, email: EmailAddress) -> DevMail:
    mailer = context.services.mailer
    if not isinstance(mailer, InMemoryMailer) or email not in mailer.passcodes:
        raise NotFoundError("No passcode was sent to that address.")
    return DevMail(passcode=mailer.passcodes[email])
