"""Picks and highlights the lines that show why a board or a tape matched."""

import re
import uuid
from collections import defaultdict
from typing import Any

from sqlalchemy import ColumnElement, Select, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.archive.filters import TEXT_SEARCH_CONFIGURATION, ArchiveFilter
from tideflats.archive.schemas import Excerpt, ExcerptField, ExcerptFieldType, TextSegment
from tideflats.boards.models import JobRecord
from tideflats.tapes.models import TapeRecord

MAX_EXCERPT_COUNT = 2

# Control characters mark matches and separate fields, so markup in the text stays text.
_MATCH_START, _MATCH_END, _FIELD_SEPARATOR = "\x02", "\x03", "\x1f"
_HEADLINE_OPTIONS = f"HighlightAll=true, StartSel={_MATCH_START}, StopSel={_MATCH_END}"

# The columns that the trigger on board_jobs indexes.
_JOB_FIELDS = {
    ExcerptFieldType.JOB_TITLE: JobRecord.title,
    ExcerptFieldType.JOB_CODE: JobRecord.job_code,
    ExcerptFieldType.SHIP: JobRecord.vessel_name,
    ExcerptFieldType.NOTE: JobRecord.note,
}
_ALWAYS_SHOWN_FIELDS = (ExcerptFieldType.JOB_TITLE, ExcerptFieldType.SHIP)

ExcerptsById = dict[uuid.UUID, list[Excerpt]]


async def load_board_excerpts(
    db: AsyncSession, board_ids: list[uuid.UUID], criteria: ArchiveFilter
) -> ExcerptsById:
    if not criteria.words and not criteria.job_code:
        return await _load_ship_names(db, board_ids)
    field_texts = (func.coalesce(text, "") for text in _JOB_FIELDS.values())
    lines = select(
        JobRecord.board_id.label("item_id"),
        JobRecord.position.label("line_order"),
        func.concat_ws(_FIELD_SEPARATOR, *field_texts).label("text"),
        JobRecord.headcount,
    ).where(JobRecord.board_id.in_(board_ids))
    if criteria.job_code:
        lines = lines.where(JobRecord.job_code == criteria.job_code)
    excerpts = defaultdict(list)
    for row in await db.execute(_select_best_lines(lines, criteria)):
        fields = _create_job_fields(row.marked_text, is_job_chosen=bool(criteria.job_code))
        excerpts[row.item_id].append(Excerpt(fields=fields, headcount=row.headcount))
    return excerpts


def _create_job_fields(marked_text: str, *, is_job_chosen: bool) -> list[ExcerptField]:
    texts = marked_text.split(_FIELD_SEPARATOR, len(_JOB_FIELDS) - 1)
    fields = [
        _create_field(field_type, text)
        for field_type, text in zip(_JOB_FIELDS, texts, strict=True)
        if text and (field_type in _ALWAYS_SHOWN_FIELDS or _MATCH_START in text)
    ]
    if is_job_chosen:
        for title_segment in fields[0].segments:
            title_segment.is_match = True
    return fields


async def _load_ship_names(db: AsyncSession, board_ids: list[uuid.UUID]) -> ExcerptsById:
    rows = await db.execute(
        select(JobRecord.board_id, func.array_agg(JobRecord.vessel_name.distinct()))
        .where(JobRecord.board_id.in_(board_ids), JobRecord.vessel_name.is_not(None))
        .group_by(JobRecord.board_id)
    )
    return {
        board_id: [
            Excerpt(fields=[_create_field(ExcerptFieldType.SHIP, name) for name in names if name])
        ]
        for board_id, names in rows
    }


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
        field = _create_field(ExcerptFieldType.SPEECH, row.marked_text)
        excerpts[row.item_id].append(Excerpt(fields=[field], start_ms=row.line_order))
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
        vector = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, lines.c.text)
        is_match = vector.bool_op("@@")(criteria.create_any_word_query())
        order.insert(0, func.ts_rank(vector, criteria.create_any_word_query()).desc())
    rank = func.row_number().over(partition_by=lines.c.item_id, order_by=order).label("rank")
    ranked = select(lines, rank).where(is_match).subquery()
    return (
        select(ranked, _mark_matches(ranked.c.text, criteria).label("marked_text"))
        .where(ranked.c.rank <= MAX_EXCERPT_COUNT)
        .order_by(ranked.c.rank)
    )


def _mark_matches(text: ColumnElement[str], criteria: ArchiveFilter) -> ColumnElement[str]:
    if not criteria.words:
        return text
    query = criteria.create_any_word_query()
    return func.ts_headline(TEXT_SEARCH_CONFIGURATION, text, query, _HEADLINE_OPTIONS)


def _create_field(field_type: ExcerptFieldType, marked_text: str) -> ExcerptField:
    # Adjacent matches, such as the two words of a ship's name, form one highlight.
    joined_text = marked_text.replace(f"{_MATCH_END} {_MATCH_START}", " ")
    parts = re.split(f"[{_MATCH_START}{_MATCH_END}]", joined_text)
    segments = [
        TextSegment(text=part, is_match=index % 2 == 1) for index, part in enumerate(parts) if part
    ]
    return ExcerptField(type=field_type, segments=segments)
