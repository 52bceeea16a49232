"""The criteria of an archive search, and their full-text forms."""

import datetime as dt
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, cast, func
from sqlalchemy.dialects.postgresql import TSQUERY

from tideflats.archive.schemas import ArchiveItemType

# The stored vectors use the same configuration.
TEXT_SEARCH_CONFIGURATION = "english"


@dataclass(frozen=True)
class ArchiveFilter:
    words: list[str]
    job_code: str | None
    item_type: ArchiveItemType | None
    start_date: dt.date
    end_date: dt.date

    def create_all_words_query(self) -> ColumnElement[Any]:
        return self._create_query("&")

    def create_any_word_query(self) -> ColumnElement[Any]:
        return self._create_query("|")

    def create_board_query(self) -> ColumnElement[Any]:
        """Matches the row of board_search that has the job code and all the words."""
        job_query = cast(_quote_lexeme(f"job={self.job_code or ''}"), TSQUERY)
        return job_query.op("&&")(self.create_all_words_query()) if self.words else job_query

    def _create_query(self, operator: str) -> ColumnElement[Any]:
        """The last word matches as a prefix, because it may still be being typed."""
        expression = f" {operator} ".join(map(_quote_lexeme, self.words))
        return func.to_tsquery(TEXT_SEARCH_CONFIGURATION, f"{expression}:*")


def _quote_lexeme(text: str) -> str:
    """Keeps `text` from acting as tsquery syntax."""
    return "'{}'".format(text.replace("\\", " ").replace("'", "''"))
