"""Turns WebVTT or plain text into cues."""

import re
import textwrap

import webvtt
from webvtt.errors import WebVTTError

from tideflats.core.errors import InvalidInputError
from tideflats.core.tables.reader import Row
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import decode_text
from tideflats.tapes.schemas import Cue

MAX_TRANSCRIPT_BYTES = 200_000
MAX_CUE_COUNT = 2_000
# A longer line of plain text is split into sentences, and a longer sentence is wrapped.
MAX_PLAIN_LINE_LENGTH = 160

_SENTENCE_BREAK = re.compile(r"(?<=[.!?]) (?=[A-Z0-9])")
_CUE_TIMING = re.compile(r"[0-9] *--> *[0-9]")


def parse_transcript(data: bytes, duration_ms: int, report: UploadReport) -> list[Cue]:
    if len(data) > MAX_TRANSCRIPT_BYTES:
        raise _create_transcript_error("A transcript can be 200 KB at most.")
    text = decode_text(data) if data else ""
    if text.lstrip().startswith("WEBVTT"):
        cues = _parse_webvtt(text, duration_ms, report)
    elif _CUE_TIMING.search(text):
        raise _create_transcript_error(
            "This transcript has times but doesn’t start with WEBVTT. "
            "Save it as WebVTT or as plain text."
        )
    else:
        cues = spread_lines(_split_lines(text), duration_ms)
    if len(cues) > MAX_CUE_COUNT:
        raise _create_transcript_error(f"A transcript can have {MAX_CUE_COUNT:,} lines at most.")
    if not cues:
        report.add_warning(None, "Without a transcript, this tape can’t be read or searched.")
    report.row_count = len(cues)
    return cues


def _parse_webvtt(text: str, duration_ms: int, report: UploadReport) -> list[Cue]:
    try:
        document = webvtt.from_string(text)
    except WebVTTError as error:
        raise _create_transcript_error(
            "This WebVTT file can’t be read. Check its first line and its times."
        ) from error
    for issue in document.parse_issues:
        message = "Start each cue with times like 00:01.000 --> 00:04.500."
        report.add_error(Row(None, issue.line, {}), message)
    cues = [
        Cue(start_ms=caption.start_in_milliseconds, text=" ".join(caption.text.split()))
        for caption in document.captions
        if caption.text.strip()
    ]
    cues.sort(key=lambda cue: cue.start_ms)
    if cues and cues[-1].start_ms > duration_ms:
        report.add_error(None, "The transcript runs past the end of the recording.")
    return cues


def _split_lines(text: str) -> list[str]:
    lines = []
    for raw_line in text.splitlines():
        line = " ".join(raw_line.split())
        for part in _SENTENCE_BREAK.split(line) if len(line) > MAX_PLAIN_LINE_LENGTH else [line]:
            lines += textwrap.wrap(part, MAX_PLAIN_LINE_LENGTH)
    return lines


def spread_lines(lines: list[str], duration_ms: int) -> list[Cue]:
    """Give each line a share of `duration_ms` in proportion to its length."""
    total_length = sum(map(len, lines))
    cues = []
    preceding_length = 0
    for line in lines:
        cues.append(Cue(start_ms=duration_ms * preceding_length // total_length, text=line))
        preceding_length += len(line)
    return cues


def _create_transcript_error(message: str) -> InvalidInputError:
    return InvalidInputError(message, fields={"transcript": message})
