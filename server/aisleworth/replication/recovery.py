"""Recovers from the phones the changes that a restored backup lacks."""

import time
from uuid import UUID

from sqlalchemy import Connection, insert, update

from aisleworth.auth.models import UserRecord
from aisleworth.buy_lists.models import BuyItemRecord, BuyListRecord
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import EPOCH
from aisleworth.parameters.models import CATEGORY_FIELD_PREFIX, ParametersRecord
from aisleworth.parameters.service import load_parameters_record
from aisleworth.replication.schemas import (
    UploadedItem,
    UploadedList,
    UploadedParameters,
    UploadedRecords,
)
from aisleworth.sync.models import RestoreRecord, SyncedRecord
from aisleworth.sync.service import WriteTransaction, begin_write
from aisleworth.sync.versions import CREATION_FIELD, build_version


def mark_database_restored(connection: Connection) -> None:
    """Start a new restore id, and raise every revision above those that phones have pulled.

    Each phone then uploads its records and pulls all of them again.
    """
    # This exceeds every earlier revision, because no user makes one write per microsecond.
    now_microseconds = time.time_ns() // 1000
    connection.execute(insert(RestoreRecord).values(id=now_microseconds))
    for model in (BuyListRecord, BuyItemRecord, ParametersRecord):
        connection.execute(
            update(model)
            .where(model.user_id == UserRecord.id)
            .values(revision=model.revision - UserRecord.last_revision + now_microseconds)
        )
    connection.execute(update(UserRecord).values(last_revision=now_microseconds))


async def merge_uploaded_records(
    context: AppContext, *, user_id: UUID, records: UploadedRecords
) -> None:
    """Merge a phone's copy of `records` into the user's. Each field keeps its newer version."""
    async with begin_write(context, user_id) as transaction:
        for buy_list in records.lists:
            await _merge_record(transaction, BuyListRecord, buy_list)
        for item in records.items:
            # Skip an item whose list this phone had not pulled. The phone that wrote it uploads
            # both.
            if await transaction.session.get(BuyListRecord, (user_id, item.list_id)):
                await _merge_record(transaction, BuyItemRecord, item)
        if records.parameters is not None:
            await _merge_parameters(transaction, records.parameters)


async def _merge_record(
    transaction: WriteTransaction, model: type[SyncedRecord], upload: UploadedList | UploadedItem
) -> None:
    values = upload.get_values(exclude_unset=False)
    del values["versions"]
    # `versions` omits the fields that are unchanged since the creation.
    creation_version = upload.versions.get(CREATION_FIELD, build_version(EPOCH))
    versions = dict.fromkeys(values, creation_version) | upload.versions
    record = await transaction.load_or_build_record(model, upload.id)
    transaction.merge_versioned_values(record, values, versions)


async def _merge_parameters(transaction: WriteTransaction, upload: UploadedParameters) -> None:
    ranks = upload.max_rank_by_category or {}
    category_values = {
        name: ranks.get(name.removeprefix(CATEGORY_FIELD_PREFIX))
        for name in upload.versions
        if name.startswith(CATEGORY_FIELD_PREFIX)
    }
    values = upload.get_values(exclude_unset=True) | category_values
    del values["versions"]
    record = await load_parameters_record(transaction.session, transaction.user.id)
    transaction.merge_versioned_values(record, values, upload.versions)
