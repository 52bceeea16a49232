from types import SimpleNamespace

import pytest
import socketio
from sqlalchemy import delete, text

from tests.boards.builders import build_board_input, build_job
from tests.support import wait_until
from tideflats.auth.models import UserSession

PROFILE_CHANGED = ("resource:changed", {"tag": "Profile"})
BOARDS_CHANGED = ("resource:changed", {"tag": "Boards"})


async def terminate_listeners(db):
    await db.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
async def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(SimpleNamespace(token=token))


async def test_socket_with_a_revoked_token_is_refused(connect_socket, worker):
    await worker.delete("/auth/sessions/current")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(worker)


@pytest.mark.parametrize("session", ["Day", "Night"])
async def test_published_board_is_announced(connect_socket, worker, editor, session):
    socket = await connect_socket(worker)

    board = (await editor.post("/boards", json=build_board_input(session=session))).json()["board"]

    assert await socket.receive_event() == (
        "board:published",
        {"boardId": board["id"], "session": session, "date": board["date"]},
    )


async def test_board_published_on_another_process_is_announced(
    connect_socket, worker, editor, start_api_process
):
    socket = await connect_socket(worker, (await start_api_process()).url)

    board = (await editor.post("/boards", json=build_board_input())).json()["board"]

    assert (await socket.receive_event())[1]["boardId"] == board["id"]


async def test_unwritten_board_is_not_announced(connect_socket, worker, editor):
    socket = await connect_socket(worker)
    await editor.post("/boards?dryRun=true", json=build_board_input())
    await editor.post("/boards", json=build_board_input(build_job(terminal="Atlantis")))

    await worker.patch("/profile", json={})

    assert await socket.receive_event() == PROFILE_CHANGED


async def test_withdrawal_makes_clients_refetch(connect_socket, worker, editor):
    board = (await editor.post("/boards", json=build_board_input())).json()["board"]
    socket = await connect_socket(worker)

    await editor.delete(f"/boards/{board['id']}")

    assert await socket.receive_event() == BOARDS_CHANGED


async def test_users_event_does_not_reach_another_user(connect_socket, worker, editor):
    socket = await connect_socket(worker)
    await editor.patch("/profile", json={})

    await editor.post("/boards", json=build_board_input())

    assert (await socket.receive_event())[0] == "board:published"


async def test_sign_out_disconnects_the_socket(connect_socket, worker):
    socket = await connect_socket(worker)

    await worker.delete("/auth/sessions/current")

    assert await wait_until(lambda: not socket.client.connected)


async def test_clients_refetch_after_a_lost_listen_connection(connect_socket, worker, db):
    socket = await connect_socket(worker)

    await terminate_listeners(db)

    async def receives_boards_changed():
        return await socket.receive_event() == BOARDS_CHANGED

    assert await wait_until(receives_boards_changed)


async def test_revocation_missed_during_an_outage_disconnects_the_socket(
    connect_socket, worker, db
):
    socket = await connect_socket(worker)
    await db.execute(delete(UserSession))
    await db.commit()

    await terminate_listeners(db)

    assert await wait_until(lambda: not socket.client.connected)
