"""Failures that some callers handle. Unhandled, each is an ordinary upstream failure."""

from aisleworth.core.errors import UpstreamUnavailableError


class InvalidGrantError(UpstreamUnavailableError):
    """The refresh token or authorization code is revoked, expired or unknown."""


class RequestRejectedError(UpstreamUnavailableError):
    """HTTP 400 or 404: the request's parameters, such as its ASIN, are at fault."""
