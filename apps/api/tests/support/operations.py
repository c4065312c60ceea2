"""Reads the operations of openapi.json and builds minimal requests for them."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from tests.support.sample_ids import EXTRA_BODY_FIELDS, RECORD_FACTORIES

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
STRING_BY_FORMAT = {"date": "2027-06-12", "date-time": "2027-06-12T10:00:00-04:00", "email": "dana@example.com"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return resolve_reference(content.get("application/json", {}).get("schema", {}))

    @property
    def query_parameters(self):
        return [parameter for parameter in self.definition.get("parameters", []) if parameter["in"] == "query"]

    def list_id_names(self):
        """Return `(location, name)` for each input that names a record."""
        query_schemas = {parameter["name"]: parameter["schema"] for parameter in self.query_parameters}
        return [
            *(("path", name) for name in re.findall(r"{(\w+_id)}", self.path)),
            *(("query", name) for name in filter_id_names(query_schemas)),
            *(("body", name) for name in filter_id_names(self.body_schema.get("properties", {}))),
        ]

    def build_request(self, artist):
        """Return the path parameters, query and body of a request that names only the artist's own records."""
        body = build_value("", self.body_schema, artist) if self.body_schema else None
        return {
            "path": {name: build_value(name, {"type": "string"}, artist) for name in re.findall(r"{(\w+)}", self.path)},
            "query": {
                parameter["name"]: build_value(parameter["name"], parameter["schema"], artist)
                for parameter in self.query_parameters
                if parameter["required"]
            },
            "body": {**body, **EXTRA_BODY_FIELDS.get(self.name, {})} if body is not None else None,
        }

    def send_request(self, artist, request):
        path = self.path.format(**request["path"])
        return artist.send(self.method, path, request["body"], query_string=request["query"])


def list_artist_operations():
    return [
        Operation(method.upper(), path, definition)
        for path, path_item in SPECIFICATION["paths"].items()
        for method, definition in path_item.items()
        if "security" in definition
    ]


def resolve_reference(schema):
    return SPECIFICATION["components"]["schemas"][schema["$ref"].split("/")[-1]] if "$ref" in schema else schema


def filter_id_names(schemas_by_name):
    return [name for name, schema in schemas_by_name.items() if name.endswith("_id") and schema.get("format") == "uuid"]


def create_sample_id(name, artist):
    record = RECORD_FACTORIES[name](artist)
    return record.get("id") or record[name]


def build_value(name, schema, artist):
    schema = resolve_reference(schema)
    if name in RECORD_FACTORIES:
        return create_sample_id(name, artist)
    if "enum" in schema:
        return schema["enum"][0]
    value_type = schema["type"][0] if isinstance(schema["type"], list) else schema["type"]
    match value_type:
        case "object":
            return {key: build_value(key, schema["properties"][key], artist) for key in schema.get("required", [])}
        case "array":
            return [build_value(name.removesuffix("s"), schema["items"], artist)]
        case "string":
            return STRING_BY_FORMAT.get(schema.get("format"), "sample-text")
        case "boolean":
            return True
        case _:
            return max(1, schema.get("minimum", 1))
