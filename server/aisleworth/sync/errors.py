from http import HTTPStatus

from aisleworth.core.errors import ApiError, ErrorCode


class RecordLimitError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.RECORD_LIMIT_REACHED


class DatabaseRestoredError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.DATABASE_RESTORED
