import pytest

from tests.timebook.support import turn_on_backup


@pytest.fixture
async def phone(worker):
    return await turn_on_backup(worker)
