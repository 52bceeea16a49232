import asyncio
import datetime as dt

import pytest

from tests.push.support import deliver_pushes, register_device


@pytest.fixture
def create_notice(editor):
    async def create(params=None, **fields):
        body = {"kind": "gate", "title": "North gate only"} | fields
        return await editor.post("/notices", json=body, params=params)

    return create


def format_time(**offset):
    return (dt.datetime.now(dt.UTC) + dt.timedelta(**offset)).isoformat()


async def list_titles(client, path="/notices/alerts"):
    return [notice["title"] for notice in (await client.get(path)).json()]


async def test_guest_cannot_read_alerts(client):
    assert (await client.get("/notices/alerts")).status_code == 401


async def test_alerts_are_listed_newest_first(worker, create_notice):
    await create_notice(kind="closure", title="First")
    await create_notice(kind="hoot", title="Second")

    assert await list_titles(worker) == ["Second", "First"]


async def test_announcements_have_their_own_list(worker, create_notice):
    await create_notice(title="Gate")
    await create_notice(kind="announcement", title="Meeting")

    assert await list_titles(worker) == ["Gate"]
    assert await list_titles(worker, "/notices/announcements") == ["Meeting"]


async def test_expired_alert_is_listed_for_14_days(worker, create_notice):
    await create_notice(title="Recent", validTo=format_time(days=-13))
    await create_notice(title="Old", validTo=format_time(days=-15))

    assert await list_titles(worker) == ["Recent"]


async def test_push_names_the_notice_and_its_terminal(worker, context, create_notice):
    await register_device(worker)

    notice = (await create_notice(body="Card reader\nis down.", terminalId="husky")).json()

    [message] = await deliver_pushes(context)
    assert (message.title, message.body, message.data) == (
        "North gate only",
        "Husky · Card reader is down.",
        {"noticeId": notice["id"]},
    )


async def test_long_body_is_shortened_in_the_push(worker, context, create_notice):
    await register_device(worker)

    await create_notice(body="⚓" * 4000)

    assert (await deliver_pushes(context))[0].body == "⚓" * 179 + "…"


@pytest.mark.parametrize(
    ("kind", "topic"),
    [
        ("gate", "gate"),
        ("closure", "closure"),
        ("hoot", "hoot"),
        ("low_tide", "lowTide"),
        ("announcement", "announcement"),
    ],
)
async def test_only_the_worker_who_switched_a_kind_off_gets_no_push(
    worker, create_worker, context, create_notice, kind, topic
):
    await register_device(await create_worker(muted_push_topics=[topic]))
    token = await register_device(worker)

    await create_notice(kind=kind)

    assert [message.token for message in await deliver_pushes(context)] == [token]


async def test_double_submit_publishes_once(worker, create_notice):
    await asyncio.gather(create_notice(), create_notice())

    assert await list_titles(worker) == ["North gate only"]


async def test_same_words_on_another_day_are_a_new_notice(worker, create_notice, time_machine):
    await create_notice()
    time_machine.move_to(dt.datetime.now(dt.UTC) + dt.timedelta(hours=20))

    await create_notice()

    assert len(await list_titles(worker)) == 2


async def test_dry_run_publishes_nothing(worker, create_notice):
    await create_notice(params={"dryRun": True})

    assert await list_titles(worker) == []


async def test_notice_can_be_published_without_a_push(worker, context, create_notice):
    await register_device(worker)

    await create_notice(params={"sendPush": False})

    assert await deliver_pushes(context) == []


async def test_edit_changes_the_text_and_sends_no_push(worker, editor, context, create_notice):
    notice = (await create_notice()).json()
    await register_device(worker)

    await editor.put(f"/notices/{notice['id']}", json=notice | {"title": "South gate only"})

    assert await list_titles(worker) == ["South gate only"]
    assert await deliver_pushes(context) == []


async def test_saving_an_unchanged_notice_does_not_mark_it_edited(editor, create_notice):
    notice = (await create_notice(validTo=format_time(hours=1))).json()

    response = await editor.put(f"/notices/{notice['id']}", json=notice)

    assert response.json()["editedAt"] is None


async def test_deleted_notice_is_gone_and_is_not_pushed(worker, editor, context, create_notice):
    await register_device(worker)
    path = f"/notices/{(await create_notice()).json()['id']}"

    await editor.delete(path)

    assert (await worker.get(path)).status_code == 404
    assert await deliver_pushes(context) == []


async def test_new_notice_reaches_open_apps(worker, connect_socket, create_notice):
    socket = await connect_socket(worker)

    await create_notice()

    assert await socket.receive_event() == ("resource:changed", {"tag": "Notices"})


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "  "}, "title"),
        ({"terminalId": "atlantis"}, "terminalId"),
        ({"validFrom": "2027-01-12T08:00:00Z", "validTo": "2027-01-12T07:00:00Z"}, "validTo"),
        ({"validTo": "2027-01-12T07:00:00"}, "validTo"),
        ({"validTo": "9999-12-31T23:59:59-08:00"}, "validTo"),
    ],
)
async def test_invalid_field_is_named(create_notice, fields, expected_field):
    assert list((await create_notice(**fields)).json()["fields"]) == [expected_field]
