from typing import Any

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from dozemark.entitlement.schemas import AuthenticateMessage, EntitlementMessage


class ApiWithMessageSchemas(FastAPI):
    """Adds the WebSocket messages to OpenAPI's components, so that clients get their types."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        _, messages = models_json_schema(
            [(AuthenticateMessage, "validation"), (EntitlementMessage, "serialization")],
            ref_template=REF_TEMPLATE,
        )
        for name, schema in messages["$defs"].items():
            document["components"]["schemas"].setdefault(name, schema)
        return document
