"""Collects the line-numbered errors and warnings of an upload."""

from collections.abc import Callable
from typing import TypeVar

from tideflats.core.errors import InvalidInputError
from tideflats.core.schemas import ApiModel
from tideflats.core.tables.reader import Row, Table

MAX_LISTED_ISSUES = 200

Value = TypeVar("Value")


class LineIssue(ApiModel):
    sheet: str | None = None
    # Null if the issue concerns the upload as a whole.
    line: int | None = None
    column: str | None = None
    message: str

    def format_location(self) -> str:
        parts = [self.sheet, self.line and f"line {self.line}", self.column]
        location = ", ".join(str(part) for part in parts if part) or "file"
        return location[0].upper() + location[1:]


class UploadReport(ApiModel):
    """The `report` field of every upload's response.

    A dry run answers 200 and lists the errors. A real run with errors answers 422 and writes
    nothing. Each list holds the first 200 issues; the counts are complete.
    """

    is_dry_run: bool
    row_count: int = 0
    error_count: int = 0
    errors: list[LineIssue] = []
    warning_count: int = 0
    warnings: list[LineIssue] = []

    @classmethod
    def create_for_table(cls, table: Table, *, is_dry_run: bool) -> "UploadReport":
        report = cls(is_dry_run=is_dry_run, row_count=len(table.rows))
        for name in table.skipped_sheet_names:
            report.add_warning(None, f"The sheet “{name}” was skipped: it has no header row.")
        return report

    def add_error(self, row: Row | None, message: str, column: str | None = None) -> None:
        self.error_count += 1
        if len(self.errors) < MAX_LISTED_ISSUES:
            self.errors.append(_create_issue(row, message, column))

    def add_warning(self, row: Row | None, message: str, column: str | None = None) -> None:
        self.warning_count += 1
        if len(self.warnings) < MAX_LISTED_ISSUES:
            self.warnings.append(_create_issue(row, message, column))

    def parse_optional(self, row: Row, column: str, parse: Callable[[str], Value]) -> Value | None:
        """Return None for a blank cell, and for an invalid one after recording its error."""
        text = row.cells[column]
        if not text:
            return None
        try:
            return parse(text)
        except ValueError as error:
            self.add_error(row, str(error), column)
            return None

    def parse_required(self, row: Row, column: str, parse: Callable[[str], Value]) -> Value | None:
        """Like parse_optional, but a blank cell is an error too."""
        if not row.cells[column]:
            self.add_error(row, "This cell is empty.", column)
        return self.parse_optional(row, column, parse)

    def confirm_write(self) -> bool:
        """Return False for a dry run. For a real run, raise if there are errors."""
        if self.is_dry_run:
            return False
        if self.errors:
            first_error = self.errors[0]
            others = f" ({self.error_count - 1} more to fix.)" if self.error_count > 1 else ""
            raise InvalidInputError(
                f"Nothing was saved. {first_error.format_location()}: "
                f"{first_error.message}{others}",
                code="invalid_rows",
                fields={error.format_location(): error.message for error in self.errors},
            )
        return True


def _create_issue(row: Row | None, message: str, column: str | None) -> LineIssue:
    if row is None:
        return LineIssue(column=column, message=message)
    return LineIssue(sheet=row.sheet_name, line=row.line, column=column, message=message)
