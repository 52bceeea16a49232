import pytest

from tests.boards.builders import build_board_input


@pytest.fixture
def publish(editor):
    """Publishes as JSON and returns the response body."""

    async def publish_board(*jobs, params=None, **identity):
        body = build_board_input(*jobs, **identity)
        return (await editor.post("/boards", json=body, params=params)).json()

    return publish_board


@pytest.fixture
def get_latest(worker):
    async def get_latest_board(session="Day"):
        return (await worker.get("/boards/latest", params={"session": session})).json()

    return get_latest_board
