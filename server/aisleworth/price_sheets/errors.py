from http import HTTPStatus

from aisleworth.core.errors import ApiError, ErrorCode, InvalidInputError


class UnreadableSheetError(InvalidInputError):
    code = ErrorCode.SHEET_UNREADABLE


class UnsupportedFormatError(InvalidInputError):
    code = ErrorCode.SHEET_UNSUPPORTED_FORMAT


class EmptySheetError(InvalidInputError):
    code = ErrorCode.SHEET_EMPTY


class TooManyRowsError(InvalidInputError):
    code = ErrorCode.SHEET_TOO_MANY_ROWS


class TooManyColumnsError(InvalidInputError):
    code = ErrorCode.SHEET_TOO_MANY_COLUMNS


class SheetLimitError(InvalidInputError):
    code = ErrorCode.SHEET_LIMIT_REACHED


class SheetConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.CONFLICT
