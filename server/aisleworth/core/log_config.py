"""JSON logs that hold no token, authorization code, barcode or cost.

Those values reach a log through URLs, exception messages and the arguments of libraries' log
calls, so all three are left out.
"""

import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def configure_logging() -> None:
    """Send the logs of structlog and of the standard library through one JSON formatter."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(),
            foreign_pre_chain=[*shared_processors, _keep_first_line],
            # Writes a library's format string without its arguments.
            use_get_message=False,
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(capture=True)
    # Otherwise a record that fails to render is printed raw, with its arguments.
    logging.raiseExceptions = False
    logging.getLogger("aisleworth").setLevel(logging.INFO)
    # APScheduler warns on each tick that finds a long job still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


def _describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and stack frames of the exception and of each of its causes."""
    descriptions: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        descriptions.append(
            {
                "type": f"{type(error).__module__}.{type(error).__name__}",
                "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__
    return descriptions


def _keep_first_line(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Drop the lines in which asyncio appends the repr of a failed task and of its exception."""
    event["event"] = event["event"].partition("\n")[0]
    return event
