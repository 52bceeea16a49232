"""Picks and highlights the lines that show why a board or a tape matched."""

import re
import uuid
from collections import defaultdict
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.archive.filters import (
    JOB_LINE_TEXT,
    TEXT_SEARCH_CONFIGURATION,
    ArchiveFilter,
    create_search_vector,
)
from tideflats.archive.schemas import Excerpt, TextSegment
from tideflats.boards.models import JobRecord
from tideflats.tapes.models import TapeRecord

MAX_EXCERPT_COUNT = 2

# Control characters mark a match, so markup in the text stays text.
_MATCH_START, _MATCH_END = "\x02", "\x03"
_HEADLINE_OPTIONS = f"HighlightAll=true, StartSel={_MATCH_START}, StopSel={_MATCH_END}"

ExcerptsById = dict[uuid.UUID, list[Excerpt]]


async def load_board_excerpts(
    db: AsyncSession, board_ids: list[uuid.UUID], criteria: ArchiveFilter
) -> ExcerptsById:
    if not criteria.words and not criteria.job_code:
        return await _load_ship_names(db, board_ids)
    lines = select(
        JobRecord.board_id.label("item_id"),
        JobRecord.position.label("line_order"),
        JOB_LINE_TEXT.label("text"),
        JobRecord.headcount,
    ).where(JobRecord.board_id.in_(board_ids))
    if criteria.job_code:
        lines = lines.where(JobRecord.job_code == criteria.job_code)
    excerpts = defaultdict(list)
    for row in await db.execute(_select_best_lines(lines, criteria)):
        marked_text = row.marked_text
        if criteria.job_code:
            marked_code = f" · {_MATCH_START}{criteria.job_code}{_MATCH_END}"
            marked_text = marked_text.replace(f" · {criteria.job_code}", marked_code, 1)
        excerpts[row.item_id].append(
            Excerpt(segments=_split_segments(marked_text), headcount=row.headcount)
        )
    return excerpts


async def _load_ship_names(db: AsyncSession, board_ids: list[uuid.UUID]) -> ExcerptsById:
    rows = await db.execute(
        select(JobRecord.board_id, func.string_agg(JobRecord.vessel_name.distinct(), ", "))
        .where(JobRecord.board_id.in_(board_ids), JobRecord.vessel_name.is_not(None))
        .group_by(JobRecord.board_id)
    )
    return {board_id: [Excerpt(segments=_split_segments(names))] for board_id, names in rows}


async def load_tape_excerpts(
    db: AsyncSession, tape_ids: list[uuid.UUID], criteria: ArchiveFilter
) -> ExcerptsById:
    cues = func.jsonb_array_elements(TapeRecord.cues).table_valued(column("value", JSONB))
    lines = (
        select(
            TapeRecord.id.label("item_id"),
            cues.c.value["start_ms"].as_integer().label("line_order"),
            cues.c.value["text"].astext.label("text"),
        )
        .join_from(TapeRecord, cues, true())
        .where(TapeRecord.id.in_(tape_ids))
    )
    excerpts = defaultdict(list)
    for row in await db.execute(_select_best_lines(lines, criteria)):
        excerpts[row.item_id].append(
            Excerpt(segments=_split_segments(row.marked_text), start_ms=row.line_order)
        )
    return excerpts


def _select_best_lines(
    line_query: Select[*tuple[Any, ...]], criteria: ArchiveFilter
) -> Select[*tuple[Any, ...]]:
    """Keep each item's lines with the most words, and add `marked_text`.

    `line_query` has the columns item_id, line_order and text.
    """
    lines = line_query.subquery()
    order: list[ColumnElement[Any]] = [lines.c.line_order]
    is_match: ColumnElement[bool] = true()
    if criteria.words:
        vector, query = create_search_vector(lines.c.text), criteria.create_any_word_query()
        is_match = vector.bool_op("@@")(query)
        order.insert(0, func.ts_rank(vector, query).desc())
    rank = func.row_number().over(partition_by=lines.c.item_id, order_by=order).label("rank")
    ranked = select(lines, rank).where(is_match).subquery()
    return (
        select(ranked, _mark_matches(ranked.c.text, criteria).label("marked_text"))
        .where(ranked.c.rank <= MAX_EXCERPT_COUNT)
        .order_by(ranked.c.rank)
    )


def _mark_matches(
    text: SQLColumnExpression[str], criteria: ArchiveFilter
) -> SQLColumnExpression[str]:
    if not criteria.words:
        return text
    query = criteria.create_any_word_query()
    return func.ts_headline(TEXT_SEARCH_CONFIGURATION, text, query, _HEADLINE_OPTIONS)


def _split_segments(marked_text: str) -> list[TextSegment]:
    # Adjacent matches, such as the two words of a ship's name, form one highlight.
    joined_text = marked_text.replace(f"{_MATCH_END} {_MATCH_START}", " ")
    parts = re.split(f"[{_MATCH_START}{_MATCH_END}]", joined_text)
    return [
        TextSegment(text=part, is_match=index % 2 == 1) for index, part in enumerate(parts) if part
    ]
