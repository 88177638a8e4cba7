import pytest

from aisleworth.auth.jobs import purge_expired_sign_ins
from aisleworth.auth.models import (
    AuthorizationCodeRecord,
    AuthorizationRequestRecord,
    RefreshTokenRecord,
    SignInRecord,
)
from tests.queries import count_rows


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (
            {"seconds": 0},
            [AuthorizationCodeRecord, AuthorizationRequestRecord, SignInRecord, RefreshTokenRecord],
        ),
        ({"minutes": 2}, [AuthorizationRequestRecord, SignInRecord, RefreshTokenRecord]),
        ({"minutes": 31}, [SignInRecord, RefreshTokenRecord]),
        ({"days": 91}, []),
    ],
)
async def test_purge_keeps_only_unexpired_rows(context, google, advance_time, age, expected_models):
    await google.sign_in()
    await google.authorize_user()
    await google.start_sign_in()
    advance_time(**age)

    await purge_expired_sign_ins(context)

    models = (AuthorizationCodeRecord, AuthorizationRequestRecord, SignInRecord, RefreshTokenRecord)
    assert [model for model in models if await count_rows(context, model)] == expected_models
