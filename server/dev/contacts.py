"""Fictional contacts, with phone numbers from the range that is reserved for fiction."""

from tideflats.contacts import service
from tideflats.contacts.schemas import ContactInput
from tideflats.core.context import AppContext

# Committee, role, name, phone, e-mail address.
SAMPLE_CONTACTS = (
    ("Hall", "Dispatch office", None, "(253) 555-0100", None),
    ("Hall", "Front office", None, "(253) 555-0101 ext. 2", "office@example.com"),
    ("Officers", "President", "Pat Sample", "(253) 555-0110", "president@example.com"),
    ("Officers", "Vice president", "Jordan Example", "(253) 555-0111", "vp@example.com"),
    ("Officers", "Business agent", "Casey Placeholder", "(253) 555-0112", None),
    ("Safety committee", "Chair", "Robin Specimen", "(253) 555-0120", "safety@example.com"),
    ("Labor relations committee", "Secretary", "Alex Mockford", None, "lrc@example.com"),
    ("Welfare", "Benefits officer", "Sam Fictive", "(253) 555-0130", "welfare@example.com"),
)


async def seed_sample_data(context: AppContext) -> None:
    async with context.database.begin() as db:
        if await service.list_contacts(db):
            return
        for index, (committee, role, name, phone, email) in enumerate(SAMPLE_CONTACTS):
            values = ContactInput(
                committee=committee,
                role=role,
                name=name,
                phone=phone,
                email=email,
                sort_order=index * 10,
            )
            await service.create_contact(db, values)
