"""Compares the jobs of two boards."""

from collections import defaultdict
from collections.abc import Sequence
from typing import TypeVar

from tideflats.boards.models import BoardRecord
from tideflats.boards.schemas import Board, Job, JobChange, JobChangeType, JobContent
from tideflats.core.text import normalize_name
from tideflats.vessels.names import normalize_vessel_name

AnyJob = TypeVar("AnyJob", bound=JobContent)


def match_jobs(
    jobs: Sequence[AnyJob], previous_jobs: Sequence[AnyJob]
) -> tuple[list[AnyJob | None], list[AnyJob]]:
    """Return the previous counterpart of each job, and the previous jobs that have none.

    Jobs correspond if terminal, ship, job and start time agree. Among repeats, those with the
    same note and headcount pair first, and the rest pair in order.
    """
    unmatched: defaultdict[object, list[AnyJob]] = defaultdict(list)
    for previous in previous_jobs:
        unmatched[_get_job_key(previous)].append(previous)

    counterparts: list[AnyJob | None] = [None] * len(jobs)
    for requires_same_details in (True, False):
        for index, job in enumerate(jobs):
            if counterparts[index]:
                continue
            candidates = unmatched[_get_job_key(job)]
            for position, candidate in enumerate(candidates):
                has_same_details = (candidate.note, candidate.headcount) == (
                    job.note,
                    job.headcount,
                )
                if has_same_details or not requires_same_details:
                    counterparts[index] = candidates.pop(position)
                    break
    return counterparts, [job for candidates in unmatched.values() for job in candidates]


def _get_job_key(job: JobContent) -> tuple[str, str, str, str]:
    vessel_key = normalize_vessel_name(job.vessel_name or "")
    return job.terminal_id, vessel_key, job.job_code or normalize_name(job.title), job.start_time


def list_changes(
    jobs: Sequence[JobContent], previous_jobs: Sequence[JobContent]
) -> list[JobChange]:
    counterparts, removed_jobs = match_jobs(jobs, previous_jobs)
    changes = [
        JobChange(
            type=JobChangeType.CHANGED if previous else JobChangeType.ADDED,
            job=job,
            previous_headcount=previous.headcount if previous else None,
        )
        for job, previous in zip(jobs, counterparts, strict=True)
        if job != previous
    ]
    return changes + [
        JobChange(type=JobChangeType.REMOVED, job=job, previous_headcount=job.headcount)
        for job in removed_jobs
    ]


def build_board(record: BoardRecord, early_record: BoardRecord | None) -> Board:
    """Build what workers see. Both records must have their jobs loaded."""
    jobs = [Job.model_validate(job) for job in record.jobs]
    removed_jobs: list[Job] = []
    if early_record:
        early_jobs = [Job.model_validate(job) for job in early_record.jobs]
        counterparts, removed_jobs = match_jobs(jobs, early_jobs)
        for job, early_job in zip(jobs, counterparts, strict=True):
            job.is_new = early_job is None
            job.headcount_change = job.headcount - early_job.headcount if early_job else None
    return Board(
        id=record.id,
        date=record.date,
        session=record.session,
        kind=record.kind,
        published_at=record.published_at,
        jobs=jobs,
        early_headcount=early_record.headcount if early_record else None,
        removed_jobs=removed_jobs,
    )
