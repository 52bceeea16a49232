"""Builds and uploads recordings."""

import io
import wave

SAMPLE_RATE = 8_000


def build_wav(duration_seconds=10):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setparams((1, 1, SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(b"\x80" * SAMPLE_RATE * duration_seconds)
    return buffer.getvalue()


TEN_SECOND_WAV = build_wav()


async def upload_tape(editor, transcript=None, *, audio=TEN_SECOND_WAV, **params):
    parts = {"audio": audio, "transcript": transcript}
    return await editor.post(
        "/tapes",
        params={"date": "2025-03-04", "session": "Day", "kind": "final"} | params,
        files={name: (name, part) for name, part in parts.items() if part is not None},
    )
