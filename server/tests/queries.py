from sqlalchemy import select


async def read_rows(context, model):
    async with context.database() as session:
        return list(await session.scalars(select(model)))


async def count_rows(context, model):
    return len(await read_rows(context, model))
