"""Errors of the price sheet routes. The app shows a RefusedFileError's message to the user."""

from http import HTTPStatus

from aisleworth.core.errors import ApiError, ErrorCode, InvalidInputError


class RefusedFileError(InvalidInputError):
    """Its message names the cause and the remedy, in the user's words."""


class UnreadableFileError(RefusedFileError):
    code = ErrorCode.SHEET_UNREADABLE


class UnsupportedFormatError(RefusedFileError):
    code = ErrorCode.SHEET_UNSUPPORTED_FORMAT


class EmptyFileError(RefusedFileError):
    code = ErrorCode.SHEET_EMPTY


class TooManyRowsError(RefusedFileError):
    code = ErrorCode.SHEET_TOO_MANY_ROWS


class TooManyColumnsError(RefusedFileError):
    code = ErrorCode.SHEET_TOO_MANY_COLUMNS


class FileTooComplexError(RefusedFileError):
    code = ErrorCode.SHEET_TOO_COMPLEX


class FileTooLargeError(RefusedFileError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE


class PriceSheetLimitError(RefusedFileError):
    code = ErrorCode.SHEET_LIMIT_REACHED


class UploadInProgressError(RefusedFileError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.CONFLICT


class PriceSheetConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.CONFLICT
