"""The requests that the app makes for a price sheet."""


def build_csv(codes, cost="4.50"):
    return "UPC,Cost\n" + "".join(f"{code},{cost}\n" for code in codes)


async def post_file(client, content="UPC,Cost\n012345678905,4.50\n", file_name="acme.csv"):
    return await client.post("/price-sheets", files={"file": (file_name, content)})


async def upload_price_sheet(client, *arguments):
    return (await post_file(client, *arguments)).raise_for_status().json()


async def update_price_sheet(client, price_sheet, **values):
    return await client.patch(f"/price-sheets/{price_sheet['id']}", json=values)


async def post_action(client, price_sheet, action, **mapping_changes):
    column_mapping = price_sheet["columnMapping"] | mapping_changes
    return await client.post(f"/price-sheets/{price_sheet['id']}/{action}", json=column_mapping)


async def start_price_sheet(client, content):
    response = await post_action(client, await upload_price_sheet(client, content), "start")
    return response.raise_for_status().json()


async def list_price_sheets(client):
    return (await client.get("/price-sheets")).json()["priceSheets"]


async def reload_price_sheet(client, price_sheet):
    entries = await list_price_sheets(client)
    return next(entry for entry in entries if entry["id"] == price_sheet["id"])


async def list_results(client, price_sheet, **query):
    response = await client.get(f"/price-sheets/{price_sheet['id']}/results", params=query)
    return response.json()["rows"]
