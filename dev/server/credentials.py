"""The credentials that the fake services accept. They are valid nowhere else."""

import secrets

CLIENT_ID = "aisleworth-dev"
CLIENT_SECRET = "aisleworth-dev-client-secret"
OPERATOR_SELLER_ID = "A1DEVOPERATOR"
LINKED_USER_EMAIL = "linked@example.com"
NEW_USER_EMAIL = "new@example.com"

# An Amazon token is a prefix and a seller id, so a stored seller link survives a restart.
AMAZON_ACCESS_TOKEN_PREFIX = "Atza|"
AMAZON_REFRESH_TOKEN_PREFIX = "Atzr|"


def generate_seller_id() -> str:
    return f"A{secrets.token_hex(6).upper()}"
