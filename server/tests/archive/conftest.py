import pytest


@pytest.fixture
def publish_board(editor):
    """Publishes a board from the overrides of each job, and returns its id."""

    async def publish(*jobs, date="2025-03-04", session="Day", kind="final"):
        defaults = {"terminal": "husky", "jobCode": "LASH", "headcount": 10, "startTime": "08:00"}
        body = {
            "date": date,
            "session": session,
            "kind": kind,
            "jobs": [defaults | job for job in jobs or [{}]],
        }
        return (await editor.post("/boards", json=body)).json()["board"]["id"]

    return publish
