from typing import Any

from drf_spectacular.openapi import AutoSchema

from ringwear.common.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Documents the shared error body as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "An error.",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation
