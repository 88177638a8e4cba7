"""Amazon errors that a caller can handle. An unhandled one becomes an HTTP 502."""

from aisleworth.core.errors import UpstreamUnavailableError


class InvalidGrantError(UpstreamUnavailableError):
    """The refresh token or authorization code is revoked, expired or unknown."""


class RequestRejectedError(UpstreamUnavailableError):
    """HTTP 400 or 404: the request's parameters, such as its ASIN, are at fault."""


class MissingRoleError(UpstreamUnavailableError):
    """HTTP 403: the seller authorized the app before it had the role that the operation needs."""


class InternalFailureError(UpstreamUnavailableError):
    """HTTP 500, which Amazon also answers to a request that covers too much data."""
