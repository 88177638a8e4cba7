from unittest.mock import AsyncMock

import pytest

from aisleworth.core.mail import CsvAttachment, MailDeliveryError


def build_export(*, name="friday.csv", content="ASIN\r\nB000000001\r\n", **fields):
    return {"title": "Friday clearance", "files": [{"name": name, "content": content}], **fields}


async def test_attaches_the_files_unchanged(client, sent_mail):
    await client.post("/exports/email", json=build_export(name="Café.csv", content="A\r\né\r\n"))

    assert sent_mail[0].attachments == [CsvAttachment("Café.csv", "A\r\né\r\n")]


async def test_body_holds_the_title_as_plain_text(client, sent_mail):
    await client.post("/exports/email", json=build_export(title="$5 bin ${title}"))

    assert sent_mail[0].body.startswith("Your export is attached: $5 bin ${title}\n")


async def test_sends_only_to_the_account_address(client, sent_mail):
    await client.post("/exports/email", json=build_export(recipient="someone@example.com"))

    assert [mail.recipient for mail in sent_mail] == ["reseller@example.com"]


async def test_refuses_an_unverified_address(create_client, create_user, sent_mail):
    client = await create_client(await create_user(is_email_verified=False))

    response = await client.post("/exports/email", json=build_export())

    assert (response.status_code, sent_mail) == (409, [])


@pytest.mark.parametrize("mail_sender", [None])
async def test_refuses_without_smtp_settings(client):
    response = await client.post("/exports/email", json=build_export())

    assert (response.status_code, response.json()["code"]) == (409, "mail_unavailable")


async def test_reports_a_failed_delivery(client, mail_sender):
    mail_sender.send_mail = AsyncMock(side_effect=MailDeliveryError("SMTP delivery failed"))

    response = await client.post("/exports/email", json=build_export())

    assert (response.status_code, response.json()["code"]) == (502, "mail_unavailable")


@pytest.mark.parametrize("name", ["run.exe", "../list.csv", "a\r\nb.csv", "a\u2028b.csv"])
async def test_refuses_an_unsafe_file_name(client, name):
    response = await client.post("/exports/email", json=build_export(name=name))

    assert response.status_code == 422


async def test_refuses_files_above_10_mb(client):
    export = build_export(content="x" * (10 * 1024 * 1024 + 1))

    response = await client.post("/exports/email", json=export)

    assert response.json()["message"] == "files: must be at most 10 MB in total"


async def test_refuses_the_21st_email_in_an_hour(client):
    responses = [await client.post("/exports/email", json=build_export()) for _ in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


async def test_each_account_has_its_own_hourly_limit(client, other_client):
    for _ in range(20):
        await client.post("/exports/email", json=build_export())

    response = await other_client.post("/exports/email", json=build_export())

    assert response.status_code == 204
