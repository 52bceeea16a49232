"""What the spin sheet, lift list and clerk earnings uploads share."""

import re
from typing import TypeVar

from tideflats.core.enums import WorkerClass
from tideflats.core.tables.cells import quote_cell
from tideflats.core.tables.reader import Column, Row
from tideflats.core.tables.report import UploadReport
from tideflats.core.text import normalize_name

PREVIEW_ROW_COUNT = 5

WORK_NUMBER_COLUMN = Column(
    "work_number",
    (
        *("reg", "reg no", "reg number", "registration", "registration no", "registration number"),
        *("work no", "work", "number"),
    ),
    is_required=True,
)
CLASS_COLUMN = Column("class", ("list", "worker class"))

_CLASS_NAME = re.compile(r"(?:class|list)?(a|b|c|casual)s?(?:class|list|book)?(?:spins?)?")

Key = TypeVar("Key")
Value = TypeVar("Value")


def find_worker_class(text: str) -> WorkerClass | None:
    """Accept "B", "B list", "Class B" and "Casuals"."""
    match = _CLASS_NAME.fullmatch(normalize_name(text))
    return WorkerClass(match[1].capitalize()) if match else None


def parse_worker_class(text: str) -> WorkerClass:
    if worker_class := find_worker_class(text):
        return worker_class
    raise ValueError(f"{quote_cell(text)} isn’t a class. Write A, B, C or Casual.")


def read_worker_class(report: UploadReport, row: Row) -> WorkerClass | None:
    """Use the class cell or, if that is blank, the name of the row's workbook tab."""
    if not row.cells["class"] and (worker_class := find_worker_class(row.sheet_name or "")):
        return worker_class
    return report.parse_required(row, "class", parse_worker_class)


def add_unique_value(
    values: dict[Key, Value], key: Key, value: Value, report: UploadReport, row: Row
) -> None:
    """An identical repeat is ignored; one that differs is an error."""
    if values.setdefault(key, value) != value:
        message = "This work number is on an earlier line with different values. Remove one."
        report.add_error(row, message, WORK_NUMBER_COLUMN.name)
