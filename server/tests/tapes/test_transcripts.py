import pytest

from tideflats.core.errors import InvalidInputError
from tideflats.core.tables.report import UploadReport
from tideflats.tapes.transcripts import parse_transcript


@pytest.fixture
def report():
    return UploadReport(is_dry_run=True)


def parse_cues(text, report, encoding="utf-8"):
    cues = parse_transcript(text.encode(encoding), 10_000, report)
    return [(cue.start_ms, cue.text) for cue in cues]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_webvtt_gives_its_times_and_plain_text(report, encoding):
    text = "WEBVTT\r\n\r\n00:01.500 --> 00:04.000\r\n<v Hall>Lash &amp; go,\r\neight o’clock\r\n"

    assert parse_cues(text, report, encoding) == [(1500, "Lash & go, eight o’clock")]


def test_webvtt_cues_are_sorted(report):
    text = "WEBVTT\n\n00:05.000 --> 00:06.000\nSecond\n\n00:01.000 --> 00:02.000\nFirst\n"

    assert parse_cues(text, report) == [(1000, "First"), (5000, "Second")]


def test_malformed_cue_is_an_error_with_its_line(report):
    parse_cues("WEBVTT\n\n00:01.000 --> 00:02.000\nFirst\n\n00:0x --> 5\nSecond\n", report)

    assert [error.line for error in report.errors] == [6]


def test_transcript_longer_than_the_recording_is_an_error(report):
    parse_cues("WEBVTT\n\n01:00.000 --> 01:02.000\nLate\n", report)

    assert report.errors[0].message == "The transcript runs past the end of the recording."


def test_plain_lines_are_spread_by_length(report):
    assert parse_cues("ab\n\nabcde\nabc\n", report) == [(0, "ab"), (2000, "abcde"), (7000, "abc")]


def test_long_paragraph_is_split_into_sentences(report):
    cues = parse_cues("Five ships are working. " * 8, report)

    assert [text for _, text in cues] == ["Five ships are working."] * 8


def test_subtitles_in_another_format_are_refused(report):
    with pytest.raises(InvalidInputError, match="doesn’t start with WEBVTT"):
        parse_cues("1\n00:00:01,000 --> 00:00:02,000\nFirst\n", report)


def test_missing_transcript_gets_a_warning(report):
    assert (parse_cues("", report), report.warning_count) == ([], 1)
