"""Made-up documents, marked as samples in their titles and first lines."""

from tideflats.core.context import AppContext
from tideflats.documents import service
from tideflats.documents.models import DocumentKind
from tideflats.documents.schemas import DocumentInput

SAMPLE_DISCLAIMER = "This is made-up sample text. It is not a real rule, contract or safety code."

SAMPLE_BODIES = {
    (DocumentKind.RULE, "Dispatch rules"): """
# 1. Checking in
Check in at the window before dispatch starts. A worker who checks in late picks last on their list.
# 2. Order of picks
The A list picks first, then the B list, then casuals. Within a list, the lowest spin picks first.
A worker who passes on a job keeps their place until the end of that dispatch.
# 3. Replacements
Call for a replacement at least two hours before the shift starts.
A replacement is paid from the time they reach the terminal gate.
# 4. Hoot jobs
Hoot jobs go out with the Night board. A worker who takes a hoot may not pick a Day job next.
""",
    (DocumentKind.RULE, "Travel to other ports"): """
# 1. Travel requests
Travel jobs go out after the local board is filled.
# 2. Coming back
Check in at the hall before your next pick. Hours worked in another port count toward lineup hours.
""",
    (DocumentKind.CONTRACT, "Hours and overtime"): """
# 1. Standard shifts
The Day and Night shifts are eight hours. The hoot is five hours.
# 2. Overtime
Work past the end of a standard shift is overtime.
A shift may be extended by two hours of overtime to finish a ship for sailing.
# 3. Meal breaks
The meal break is one hour. Work through a meal break is paid as overtime.
""",
    (DocumentKind.CONTRACT, "Holidays and vacation"): """
# 1. Paid holidays
A worker with 800 hours in the year before gets eight hours of pay for each paid holiday.
# 2. Vacation
800 qualifying hours earn one week of vacation, and 1,300 hours earn two.
""",
    (DocumentKind.SAFETY, "Lashing and working aloft"): """
# 1. Protective gear
Wear a hard hat, a vest, gloves and safety shoes on deck and on the dock.
# 2. Lashing
Lashers work in pairs and stay at least five containers away from a working crane.
Lay loose rods and turnbuckles clear of the walkway.
# 3. Fall protection
Tie off before you step onto a container. Come down when the wind makes footing unsafe.
# 4. Gangways
Check the gangway and its net at each change of shift, and again at a very low tide.
""",
}


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        if await service.list_documents(db):
            return
        for (kind, title), body in SAMPLE_BODIES.items():
            values = DocumentInput(
                kind=kind, title=f"Sample: {title}", body=f"{SAMPLE_DISCLAIMER}{body}"
            )
            await service.create_document(db, values)
