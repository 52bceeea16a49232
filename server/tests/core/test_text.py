from hypothesis import example, given
from hypothesis import strategies as st

from tideflats.core.text import decode_text


@given(st.text(st.characters(codec="utf-8", exclude_characters="\x00\ufeff")))
@example("2026-12-01 03:10,−0.637,L\n")
def test_valid_utf8_is_never_read_as_another_encoding(text):
    assert decode_text(text.encode()) == text
