"""A sample request for each operation in the OpenAPI document."""

import json
from copy import copy
from dataclasses import dataclass
from urllib.parse import quote

from aisleworth.app import create_api

DOCUMENT = create_api().openapi()
SAMPLES_BY_NAME = {
    "asin": "B0TEST0001",
    "upc": "036000291452",
    "codes": ["036000291452"],
    "codeChallenge": "a" * 43,
    "codeVerifier": "a" * 43,
    "name": "sample.csv",
    "url": "https://a.co/d/sample",
    "redirectUri": "aisleworth://callback",
    "timeZone": "America/Chicago",
    "restoreId": 0,
    "snapshots": {},
    "versions": {},
    # These hold the bodies of other operations, which have their own samples.
    "items": [],
    "lists": [],
    "writes": [],
}
SAMPLES_BY_TYPE = {
    "string": "sample",
    "integer": 1,
    "boolean": False,
    "decimal": "1.00",
    "date": "2027-01-02",
    "date-time": "2027-01-02T10:00:00.000Z",
    "uuid": "00000000-0000-0000-0000-000000000001",
}


def build_sample(schema, name=None):
    if name in SAMPLES_BY_NAME:
        return copy(SAMPLES_BY_NAME[name])
    match schema:
        case {"$ref": reference}:
            return build_sample(DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]])
        case {"anyOf": [first_schema, *_]}:
            return build_sample(first_schema)
        case {"enum": [first_value, *_]}:
            return first_value
        case {"items": item_schema}:
            return [build_sample(item_schema)]
        case {"properties": properties}:
            return {key: build_sample(value, key) for key, value in properties.items()}
        case {"additionalProperties": value_schema}:
            return {"key": build_sample(value_schema)}
    return SAMPLES_BY_TYPE[schema.get("format", schema["type"])]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_inputs(self):
        """Return sample values by location: "path", "query" or the body's media type."""
        inputs = {"path": {}, "query": {}}
        for parameter in self.definition.get("parameters", []):
            name = parameter["name"]
            inputs[parameter["in"]][name] = build_sample(parameter["schema"], name)
        for media_type, body in self.definition.get("requestBody", {}).get("content", {}).items():
            inputs[media_type] = build_sample(body["schema"])
        return inputs

    def build_url(self, inputs):
        return self.path.format(**{name: quote(value) for name, value in inputs["path"].items()})

    async def send_request(self, client, inputs):
        match inputs:
            case {"application/json": body}:
                # httpx's own encoder refuses NaN and lone surrogates.
                headers = {"Content-Type": "application/json"}
                options = {"content": json.dumps(body), "headers": headers}
            case {"application/x-www-form-urlencoded": fields}:
                options = {"data": fields}
            case {"multipart/form-data": fields}:
                options = {"files": {name: (None, value) for name, value in fields.items()}}
            case _:
                options = {}
        url = self.build_url(inputs)
        return await client.request(self.method, url, params=inputs["query"], **options)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
