import datetime as dt

import pytest

from tests.tapes.recordings import upload_tape
from tideflats.core.media import MediaStorage
from tideflats.media.jobs import delete_unused_media_files


@pytest.fixture
def count_files_after_cleanup(context, time_machine):
    async def count_files():
        time_machine.move_to(dt.datetime.now(dt.UTC) + dt.timedelta(minutes=11))
        await delete_unused_media_files(context)
        return len(list(context.media.directory.rglob("*.*")))

    return count_files


@pytest.fixture
def skip_immediate_deletion(monkeypatch):
    """Acts as a crash between a request's commit and its deletion of a file."""

    async def do_nothing(_media, _key):
        monkeypatch.setattr(MediaStorage, "delete_file", delete_file)

    delete_file = MediaStorage.delete_file
    monkeypatch.setattr(MediaStorage, "delete_file", do_nothing)


async def test_file_of_a_rolled_back_upload_is_deleted(context, db, count_files_after_cleanup):
    await context.media.save_file(db, "photos", "jpg", b"data")
    await db.rollback()

    assert await count_files_after_cleanup() == 0


async def test_file_of_a_committed_upload_stays(context, db, count_files_after_cleanup):
    await context.media.save_file(db, "photos", "jpg", b"data")
    await db.commit()

    assert await count_files_after_cleanup() == 1


async def test_file_of_an_upload_in_progress_stays(context, db, count_files_after_cleanup):
    await context.media.save_file(db, "photos", "jpg", b"data")

    assert await count_files_after_cleanup() == 1


@pytest.mark.usefixtures("skip_immediate_deletion")
async def test_leftover_file_of_a_deleted_tape_is_deleted(editor, count_files_after_cleanup):
    tape_id = (await upload_tape(editor, "Good morning.")).json()["tapeId"]

    await editor.delete(f"/tapes/{tape_id}")

    assert await count_files_after_cleanup() == 0


@pytest.mark.usefixtures("skip_immediate_deletion")
async def test_leftover_file_of_a_replaced_tape_is_deleted(editor, count_files_after_cleanup):
    await upload_tape(editor, "Good morning.")

    await upload_tape(editor, "Corrected.")

    assert await count_files_after_cleanup() == 1
