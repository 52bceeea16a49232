import datetime as dt

from pydantic import Field

from tideflats.core.schemas import ApiModel


class AuditEntry(ApiModel):
    id: int
    created_at: dt.datetime
    editor_email: str | None = Field(description="Null once the editor's account is deleted.")
    action: str = Field(examples=["Publish board"])
    path: str
    details: dict[str, str]


class AuditPage(ApiModel):
    items: list[AuditEntry]
    next_cursor: int | None
