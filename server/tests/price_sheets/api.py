"""The requests that the app makes for a price sheet."""


def build_csv(codes):
    return "UPC,Cost\n" + "".join(f"{code},4.50\n" for code in codes)


async def upload_sheet(client, content="UPC,Cost\n012345678905,4.50\n"):
    response = await client.post("/price-sheets", files={"file": ("acme.csv", content)})
    return response.raise_for_status().json()


async def post_action(client, sheet, action, **mapping_changes):
    column_mapping = sheet["columnMapping"] | mapping_changes
    return await client.post(f"/price-sheets/{sheet['id']}/{action}", json=column_mapping)


async def start_sheet(client, content):
    response = await post_action(client, await upload_sheet(client, content), "start")
    return response.raise_for_status().json()


async def list_sheets(client):
    return (await client.get("/price-sheets")).json()["priceSheets"]


async def reload_sheet(client, sheet):
    return next(entry for entry in await list_sheets(client) if entry["id"] == sheet["id"])


async def list_results(client, sheet, after=0):
    response = await client.get(f"/price-sheets/{sheet['id']}/results", params={"after": after})
    return response.json()["rows"]
