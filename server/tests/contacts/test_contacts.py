import pytest

CONTACT = {"committee": "Officers", "role": "President", "phone": "(253) 555-0100"}


async def create_contact(editor, **fields):
    return await editor.post("/contacts", json=CONTACT | fields)


async def list_values(client, field):
    return [contact[field] for contact in (await client.get("/contacts")).json()]


async def test_guest_cannot_read_contacts(client):
    assert (await client.get("/contacts")).status_code == 401


async def test_committee_stays_together_at_its_lowest_sort_order(editor, worker):
    await create_contact(editor, role="Trustee", sortOrder=9)
    await create_contact(editor, committee="Hall", role="Dispatcher", sortOrder=5)
    await create_contact(editor, role="President", sortOrder=1)

    assert await list_values(worker, "role") == ["President", "Trustee", "Dispatcher"]


async def test_committee_in_another_letter_case_is_the_same_committee(editor, worker):
    await create_contact(editor)

    await create_contact(editor, committee="officers", role="Trustee")

    assert await list_values(worker, "committee") == ["Officers", "Officers"]


async def test_update_replaces_the_fields(editor, worker):
    contact = (await create_contact(editor)).json()

    await editor.put(f"/contacts/{contact['id']}", json=CONTACT | {"name": "Pat Sample"})

    assert await list_values(worker, "name") == ["Pat Sample"]


async def test_deleted_contact_is_gone(editor, worker):
    contact = (await create_contact(editor)).json()

    await editor.delete(f"/contacts/{contact['id']}")

    assert await list_values(worker, "role") == []


@pytest.mark.parametrize(
    "phone", ["253.555.0100", "+1 253-555-0100", "(253) 555-0100 ext. 2", "2535550100x21"]
)
async def test_phone_number_is_kept_as_written(editor, phone):
    assert (await create_contact(editor, phone=phone)).json()["phone"] == phone


@pytest.mark.parametrize("phone", ["555-0100", "call the hall", "*#06#2535550100"])
async def test_phone_number_that_cannot_be_dialled_is_refused(editor, phone):
    assert list((await create_contact(editor, phone=phone)).json()["fields"]) == ["phone"]


async def test_contact_needs_a_phone_number_or_an_address(editor):
    response = await create_contact(editor, phone=" ", email="")

    assert response.json()["message"] == "Give a phone number or an e-mail address."
