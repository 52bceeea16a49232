"""Structured logs: one JSON object per line on standard error, without personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_messages(exc_info: ExcInfo) -> str:
    """Format types and stack frames only: an exception's message can quote user data."""
    sections = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{frames}{type(error).__module__}.{type(error).__qualname__}")
        error = error.__cause__
    return "\nCaused by:\n".join(sections)


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_messages),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    # Libraries log URLs and IP addresses at INFO, so only their warnings and errors are kept.
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *processors,
            ]
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
