"""Sample threads by fictional workers, two of them reported."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import select

from tideflats.accounts.service import get_or_create_user
from tideflats.community.models import (
    Audience,
    PostRecord,
    ReplyRecord,
    ReportReason,
    ReportRecord,
)
from tideflats.community.reports import REPORT_COUNT_TO_HIDE
from tideflats.core.context import AppContext
from tideflats.core.enums import WorkerClass
from tideflats.core.port_time import get_current_time

WORKER_CLASSES_BY_NAME = {
    "Alder": WorkerClass.A,
    "Birch": WorkerClass.B,
    "Juniper": WorkerClass.B,
    "Cedar": WorkerClass.CASUAL,
}
REPLY_INTERVAL = dt.timedelta(minutes=14)


@dataclass(frozen=True)
class SampleThread:
    author: str
    audience: Audience
    age_hours: int
    title: str
    body: str
    replies: tuple[tuple[str, str], ...] = ()
    reporters: tuple[str, ...] = ()


SAMPLE_THREADS = (
    SampleThread(
        "Birch",
        Audience.ALL,
        1,
        "Train across the road to Husky",
        "Sat 20 minutes at the crossing this morning. Leave early if you have a Husky job.",
        (
            ("Alder", "Same last night. Going around by Milwaukee Way saved me ten minutes."),
            ("Cedar", "Good to know, thanks. First time out there tomorrow."),
            ("Juniper", "It was clear when I came through just now."),
        ),
    ),
    SampleThread(
        "Juniper",
        Audience.B,
        4,
        "How are your hours looking?",
        "I am on pace for 1,300 by November if nights hold up. Anyone taking hoots to catch up?",
        (("Birch", "Two a week. Rough on the sleep, but they add up."),),
    ),
    SampleThread(
        "Cedar",
        Audience.ALL,
        9,
        "Gloves for lashing in the rain?",
        "Mine are soaked through by first coffee. What do you all wear in winter?",
        (
            ("Alder", "Nitrile-dipped, and bring three pairs. Swap at every break."),
            ("Birch", "Thin wool liners underneath make the difference."),
        ),
    ),
    SampleThread(
        "Alder",
        Audience.A,
        20,
        "Crane refresher dates",
        "Has anyone heard when the next refresher runs? Mine is due in the spring.",
    ),
    SampleThread(
        "Cedar",
        Audience.CASUAL,
        26,
        "Carpool from Puyallup",
        "I drive in for day dispatch most weekdays and have two seats.",
    ),
    SampleThread(
        "Alder",
        Audience.ALL,
        50,
        "Found: green thermos at the hall",
        "It was on the bench by the door. I left it at the window.",
    ),
    SampleThread(
        "Cedar",
        Audience.ALL,
        70,
        "Boat for sale, runs great",
        "Sixteen feet, with trailer. Make me an offer.",
        reporters=("Alder",),
    ),
    SampleThread(
        "Cedar",
        Audience.ALL,
        30,
        "Double your paycheck overnight",
        "Ask me about this one simple coin. Limited spots.",
        reporters=("Alder", "Birch", "Juniper"),
    ),
)


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        if await db.scalar(select(PostRecord.id).limit(1)):
            return
        user_ids = {}
        for name, worker_class in WORKER_CLASSES_BY_NAME.items():
            user = await get_or_create_user(db, f"{name.lower()}@example.com")
            user.display_name = f"{name} Sample"
            user.worker_class = worker_class
            user_ids[name] = user.id
        for thread in SAMPLE_THREADS:
            post = _build_post(thread, user_ids[thread.author])
            db.add(post)
            await db.flush()
            db.add_all(
                ReplyRecord(
                    id=uuid.uuid4(),
                    post_id=post.id,
                    user_id=user_ids[name],
                    body=body,
                    created_at=post.created_at + REPLY_INTERVAL * position,
                )
                for position, (name, body) in enumerate(thread.replies, start=1)
            )
            db.add_all(
                ReportRecord(user_id=user_ids[name], post_id=post.id, reason=ReportReason.SPAM)
                for name in thread.reporters
            )


def _build_post(thread: SampleThread, user_id: uuid.UUID) -> PostRecord:
    created_at = get_current_time() - dt.timedelta(hours=thread.age_hours)
    return PostRecord(
        id=uuid.uuid4(),
        user_id=user_id,
        audience=thread.audience,
        title=thread.title,
        body=thread.body,
        is_hidden=len(thread.reporters) >= REPORT_COUNT_TO_HIDE,
        created_at=created_at,
        last_activity_at=created_at + REPLY_INTERVAL * len(thread.replies),
    )
