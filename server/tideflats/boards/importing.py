"""Turns a publisher's JSON or table into resolved jobs, and reports problems by line."""

import re
from dataclasses import dataclass
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from tideflats.boards.schemas import (
    MAX_HEADCOUNT,
    MAX_JOB_COUNT,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    JobContent,
    JobInput,
)
from tideflats.core.enums import DispatchSession
from tideflats.core.errors import InvalidInputError
from tideflats.core.tables import cells
from tideflats.core.tables.reader import Column, Row
from tideflats.core.tables.report import UploadReport
from tideflats.reference_data.service import (
    JobCodeLookup,
    TerminalLookup,
    load_job_code_lookup,
    load_terminal_lookup,
)

BOARD_COLUMNS = (
    Column("terminal", ("pier", "berth", "location"), is_required=True),
    Column("ship", ("vessel", "vessel name", "ship name")),
    Column("job_code", ("job", "code", "job title", "title"), is_required=True),
    Column("headcount", ("count", "workers", "jobs", "quantity", "qty"), is_required=True),
    Column("start_time", ("start", "time", "starts"), is_required=True),
    Column("hours", ("hrs",)),
    Column("ot_hours", ("ot", "overtime", "overtime hours", "ot hrs")),
    Column("note", ("notes", "vessel note", "vessel notes", "comment", "comments", "remarks")),
)

# "7/8 AM": part of the gang starts at the first time.
_SPLIT_START = re.compile(r"([0-9:]{1,5}) ?([ap]\.?m\.?)? ?/ ?([0-9:]{1,5}) ?([ap]\.?m\.?)?", re.I)


def parse_start_time(text: str, session: DispatchSession) -> str:
    if match := _SPLIT_START.fullmatch(text):
        first, first_half, second, second_half = match.groups(default="")
        time = cells.parse_time(f"{first}{first_half or second_half}")
        if not first_half and time > cells.parse_time(f"{second}{second_half}"):
            raise ValueError(f"{cells.quote_cell(text)} needs AM or PM after both times.")
    else:
        time = cells.parse_time(text)
    # "6:00" could be the usual 6 PM start. A leading zero, as in "06:00", proves a 24-hour clock.
    is_bare_hour = re.fullmatch("[1-9][0-9:./ ]*", text) and 5 <= time.hour <= 11
    if is_bare_hour and session is DispatchSession.NIGHT:
        raise ValueError(f"{cells.quote_cell(text)} needs AM or PM on a Night board.")
    return time.strftime("%H:%M")


@dataclass(frozen=True)
class JobImporter:
    terminals: TerminalLookup
    job_codes: JobCodeLookup
    report: UploadReport

    def import_inputs(self, inputs: list[JobInput]) -> list[JobContent]:
        """An issue's `line` is the job's 1-based position in the list."""
        return self._resolve_jobs(
            [
                (Row(None, line, {"terminal": job.terminal}), job)
                for line, job in enumerate(inputs, start=1)
            ]
        )

    def import_rows(self, rows: list[Row], session: DispatchSession) -> list[JobContent]:
        if len(rows) > MAX_JOB_COUNT:
            raise InvalidInputError(f"A board holds at most {MAX_JOB_COUNT:,} job lines.")
        return self._resolve_jobs([(row, self._parse_row(row, session)) for row in rows])

    def _parse_row(self, row: Row, session: DispatchSession) -> JobInput | None:
        required = partial(self.report.parse_required, row)
        optional = partial(self.report.parse_optional, row)
        parse_name = partial(cells.parse_text, max_length=MAX_NAME_LENGTH)
        previous_error_count = self.report.error_count
        note = row.cells["note"]
        if "/" in row.cells["start_time"]:
            note = " · ".join(filter(None, [f"Starts {row.cells['start_time']}", note]))
        if len(note) > MAX_NOTE_LENGTH:
            self.report.add_error(row, f"A note holds {MAX_NOTE_LENGTH} characters.", "note")
        values = {
            "terminal": row.cells["terminal"][:MAX_NAME_LENGTH],
            "vessel_name": optional("ship", parse_name),
            "job_code": required("job_code", parse_name),
            "headcount": required("headcount", partial(cells.parse_integer, maximum=MAX_HEADCOUNT)),
            "start_time": required("start_time", partial(parse_start_time, session=session)),
            "minutes": optional("hours", partial(cells.parse_hours_as_minutes, max_hours=12)),
            "ot_minutes": optional("ot_hours", partial(cells.parse_hours_as_minutes, max_hours=8)),
            "note": note,
        }
        if self.report.error_count > previous_error_count:
            return None
        return JobInput.model_validate(values)

    def _resolve_jobs(self, inputs: list[tuple[Row, JobInput | None]]) -> list[JobContent]:
        jobs = []
        for row, job in inputs:
            terminal_id = self.report.parse_required(
                row, "terminal", self.terminals.parse_terminal_id
            )
            if job and terminal_id:
                jobs.append(self._resolve_job(row, job, terminal_id))
        self.report.errors.sort(key=lambda error: (error.sheet or "", error.line or 0))
        return jobs

    def _resolve_job(self, row: Row, job: JobInput, terminal_id: str) -> JobContent:
        job_code = self.job_codes.find_job_code(job.job_code)
        if job_code is None and not job.pay_lines:
            message = f"{cells.quote_cell(job.job_code)} matches no job code. It shows “No rate”."
            self.report.add_warning(row, message, "job_code")
        elif job_code and job_code.is_retired:
            self.report.add_warning(row, f"The job code {job_code.code} is retired.", "job_code")
        return JobContent(
            terminal_id=terminal_id,
            vessel_name=job.vessel_name or None,
            job_code=job_code.code if job_code else None,
            title=job_code.title if job_code else job.job_code,
            headcount=job.headcount,
            start_time=job.start_time,
            minutes=job.minutes,
            ot_minutes=job.ot_minutes,
            pay_lines=job.pay_lines or None,
            note=job.note or None,
        )


async def create_job_importer(db: AsyncSession, report: UploadReport) -> JobImporter:
    return JobImporter(await load_terminal_lookup(db), await load_job_code_lookup(db), report)
