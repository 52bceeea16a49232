"""The fixtures are a 440 Hz tone of 1 or 2 seconds, encoded with FFmpeg."""

import mimetypes
from pathlib import Path

import pytest

from tests.tapes.recordings import upload_tape

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


@pytest.mark.parametrize(("name", "expected_ms"), [("aac.m4a", 2000), ("tone.mp3", 2088)])
async def test_duration_is_read_from_a_compressed_recording(editor, name, expected_ms):
    response = await upload_tape(editor, audio=read_fixture(name))

    assert response.json()["durationMs"] == expected_ms


async def test_m4a_is_served_unchanged(editor, client):
    tape_id = (await upload_tape(editor, audio=read_fixture("aac.m4a"))).json()["tapeId"]

    response = await client.get((await editor.get(f"/tapes/{tape_id}")).json()["audioUrl"])

    assert response.content == read_fixture("aac.m4a")


@pytest.mark.parametrize("name", ["lossless.m4a", "opus.m4a", "adpcm.wav"])
async def test_codec_that_some_phones_cannot_play_is_refused(editor, name):
    response = await upload_tape(editor, audio=read_fixture(name))

    assert response.json()["fields"] == {
        "audio": "Some phones can’t play this recording. Save it as MP3, or as M4A with AAC audio."
    }


@pytest.mark.parametrize("name", ["raw.aac", "fragmented.m4a"])
async def test_stream_without_a_total_duration_is_refused(editor, name):
    response = await upload_tape(editor, audio=read_fixture(name))

    assert response.json()["fields"] == {
        "audio": "This recording doesn’t say how long it is. Convert it to MP3, M4A or WAV."
    }


async def test_m4a_has_its_media_type_on_a_host_without_a_type_table(editor, client, monkeypatch):
    mimetypes.init()
    monkeypatch.delitem(mimetypes.types_map, ".m4a", raising=False)
    tape_id = (await upload_tape(editor, audio=read_fixture("aac.m4a"))).json()["tapeId"]

    response = await client.get((await editor.get(f"/tapes/{tape_id}")).json()["audioUrl"])

    assert response.headers["Content-Type"] == "audio/mp4"
