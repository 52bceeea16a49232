import pytest

from tests.boards.builders import build_board_input, build_job


@pytest.fixture
def publish_board(editor):
    """Publishes a board with one job line, and returns its id."""

    async def publish(headcount=12, params=None, **identity):
        body = build_board_input(build_job(headcount=headcount), **identity)
        return (await editor.post("/boards", json=body, params=params)).json()["board"]["id"]

    return publish
