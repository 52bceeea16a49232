import pytest


async def test_patch_changes_only_the_given_fields(create_worker):
    worker = await create_worker(work_number="0412", is_holiday_pay_enabled=False)

    await worker.patch("/profile", json={"defaultShift": "Hoot", "mutedPushTopics": ["lowTide"]})

    assert (await worker.get("/profile")).json() == {
        "id": str(worker.user.id),
        "email": worker.user.email,
        "workerClass": "B",
        "workNumber": "0412",
        "defaultShift": "Hoot",
        "isHolidayPayEnabled": False,
        "displayName": None,
        "mutedPushTopics": ["lowTide"],
        "isEditor": False,
    }


async def test_null_clears_the_work_number(create_worker):
    worker = await create_worker(work_number="0412")

    response = await worker.patch("/profile", json={"workNumber": None})

    assert response.json()["workNumber"] is None


@pytest.mark.parametrize("work_number", ["12", "12345678", "12a4", "١٢٣٤"])
async def test_invalid_work_number_is_a_field_error(worker, work_number):
    response = await worker.patch("/profile", json={"workNumber": work_number})

    assert response.json()["fields"] == {"workNumber": "A work number has 3 to 7 digits."}


async def test_worker_cannot_make_themselves_an_editor(worker):
    response = await worker.patch("/profile", json={"isEditor": True})

    assert response.json()["isEditor"] is False
