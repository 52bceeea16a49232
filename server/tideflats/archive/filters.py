"""The criteria of an archive search, and their full-text forms."""

import datetime as dt
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from tideflats.archive.schemas import ArchiveItemType
from tideflats.boards.models import JobRecord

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

    def _create_query(self, operator: str) -> ColumnElement[Any]:
        """Words are quoted, so none acts as an operator. The last one matches as a prefix."""
        escaped_words = (word.replace("\\", " ").replace("'", "''") for word in self.words)
        expression = f" {operator} ".join(f"'{word}'" for word in escaped_words)
        return func.to_tsquery(TEXT_SEARCH_CONFIGURATION, f"{expression}:*")


def create_search_vector(text: SQLColumnExpression[str]) -> ColumnElement[Any]:
    return func.to_tsvector(TEXT_SEARCH_CONFIGURATION, text)


# The same columns as in the trigger that fills board_search.
JOB_LINE_TEXT = func.concat_ws(
    " · ", JobRecord.title, JobRecord.job_code, JobRecord.vessel_name, JobRecord.note
)
