import datetime as dt
import uuid

from pydantic import Field

from tideflats.core.schemas import ApiModel
from tideflats.documents.models import DocumentKind


class DocumentInput(ApiModel):
    kind: DocumentKind
    title: str = Field(min_length=1, max_length=120)
    body: str = Field(
        min_length=1,
        max_length=200_000,
        description="Plain text. Each line is a paragraph; one that starts with “# ” is a heading.",
    )


class Document(DocumentInput):
    id: uuid.UUID
    updated_at: dt.datetime
