import datetime as dt

import pytest
import time_machine

from tests.tapes.recordings import TEN_SECOND_WAV, build_wav, upload_tape
from tideflats.core.port_time import get_current_time
from tideflats.core.uploads import MEGABYTE


async def publish_tape(editor, transcript="Good morning.", **options):
    response = await upload_tape(editor, transcript, **options)
    return (await editor.get(f"/tapes/{response.json()['tapeId']}")).json()


def list_media_files(settings):
    return list(settings.media_directory.glob("tapes/*"))


async def test_duration_is_read_from_the_recording(editor):
    assert (await publish_tape(editor))["durationMs"] == 10_000


async def test_signed_url_serves_a_range_without_a_session(editor, client):
    tape = await publish_tape(editor)

    response = await client.get(tape["audioUrl"], headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")


async def test_audio_url_ends_in_the_extension_of_its_format(editor):
    assert (await publish_tape(editor))["audioUrl"].partition("?")[0].endswith(".wav")


async def test_unsigned_url_is_refused(editor, client):
    tape = await publish_tape(editor)

    response = await client.get(f"{tape['audioUrl'].partition('signature=')[0]}signature=0")

    assert response.status_code == 403


async def test_audio_url_expires_within_two_hours(editor, client):
    tape = await publish_tape(editor)

    with time_machine.travel(get_current_time() + dt.timedelta(hours=2)):
        response = await client.get(tape["audioUrl"])

    assert response.status_code == 403


async def test_second_upload_replaces_the_tape_and_its_file(editor, settings):
    await publish_tape(editor)

    await publish_tape(editor, audio=build_wav(3))

    assert [path.read_bytes() for path in list_media_files(settings)] == [build_wav(3)]


async def test_transcript_alone_keeps_the_recording(editor, client):
    await publish_tape(editor)

    tape = await publish_tape(editor, "Corrected.", audio=None)

    audio = (await client.get(tape["audioUrl"])).content
    assert (tape["cues"], audio) == ([{"startMs": 0, "text": "Corrected."}], TEN_SECOND_WAV)


async def test_new_tape_needs_a_recording(editor):
    response = await upload_tape(editor, "Good morning.", audio=None)

    assert response.json()["fields"] == {"audio": "Choose the recording."}


async def test_dry_run_writes_nothing(editor, settings):
    await upload_tape(editor, "Good morning.", dryRun=True)

    assert ((await editor.get("/tapes")).json()["items"], list_media_files(settings)) == ([], [])


@pytest.mark.parametrize("audio", [b"<html></html>", b"OggS" + bytes(60), TEN_SECOND_WAV[:20]])
async def test_unplayable_recording_is_refused(editor, audio):
    response = await upload_tape(editor, audio=audio)

    assert response.json()["message"] == "This recording can’t be read. Save it as MP3, M4A or WAV."


async def test_oversized_upload_is_refused(editor):
    assert (await upload_tape(editor, audio=bytes(51 * MEGABYTE))).status_code == 413


async def test_date_far_ahead_is_refused(editor):
    assert list((await upload_tape(editor, date="2099-01-01")).json()["fields"]) == ["date"]


async def test_deletion_removes_the_file(editor, settings):
    tape = await publish_tape(editor)

    await editor.delete(f"/tapes/{tape['id']}")

    assert list_media_files(settings) == []


async def test_list_has_the_latest_dispatch_first(editor, worker):
    await upload_tape(editor, session="Day", kind="final")
    await upload_tape(editor, session="Night", kind="early")
    await upload_tape(editor, session="Day", kind="early")

    items = (await worker.get("/tapes")).json()["items"]

    assert [(item["session"], item["kind"]) for item in items] == [
        ("Night", "early"),
        ("Day", "final"),
        ("Day", "early"),
    ]


async def test_cursor_continues_after_ten_dates(editor, worker):
    for day in range(1, 12):
        await upload_tape(editor, date=f"2025-03-{day:02}")
    first_page = (await worker.get("/tapes")).json()

    second_page = (await worker.get("/tapes", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["date"] for item in second_page["items"]] == ["2025-03-01"]
