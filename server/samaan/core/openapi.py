from typing import Any

from drf_spectacular.openapi import AutoSchema

from samaan.core.casing import to_camel_case
from samaan.core.serializers import ErrorBodySerializer


class ErrorResponseSchema(AutoSchema):
    """Documents the error body as the 4XX response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ErrorBodySerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation


def camelize_query_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Postprocessing hook that names query parameters as `validate_query` receives them."""
    for operations_by_method in result["paths"].values():
        for operation in operations_by_method.values():
            for parameter in operation.get("parameters", []):
                parameter["name"] = to_camel_case(parameter["name"])
    return result
