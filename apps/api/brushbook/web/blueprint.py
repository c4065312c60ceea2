from collections.abc import Callable
from typing import Any, TypeVar, cast

import flask_smorest
from flask import Request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser

from brushbook.web.schemas import ErrorSchema

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


class StrictJsonParser(FlaskParser):
    """webargs ignores a body of another content type; Flask answers 415 to that and 400 to any malformed JSON."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        return req.get_json() if req.get_data() else missing


class ApiBlueprint(flask_smorest.Blueprint):
    """JSON routes that appear in openapi.json. A view's name, in camelCase, is its operationId."""

    ARGUMENTS_PARSER = StrictJsonParser()

    def __init__(self, name: str, import_name: str, **options: Any) -> None:
        super().__init__(name, import_name, **options)

    def get(self, rule: str, **options: Any) -> Callable[[ViewT], ViewT]:
        return self._add_view("GET", rule, options)

    def post(self, rule: str, **options: Any) -> Callable[[ViewT], ViewT]:
        return self._add_view("POST", rule, options)

    def patch(self, rule: str, **options: Any) -> Callable[[ViewT], ViewT]:
        return self._add_view("PATCH", rule, options)

    def delete(self, rule: str, **options: Any) -> Callable[[ViewT], ViewT]:
        return self._add_view("DELETE", rule, options)

    def arguments(self, schema: Any, **options: Any) -> Callable[[ViewT], ViewT]:
        return cast(Callable[[ViewT], ViewT], super().arguments(schema, **options))

    def response(self, status_code: int, schema: Any = None, **options: Any) -> Callable[[ViewT], ViewT]:
        return cast(Callable[[ViewT], ViewT], super().response(status_code, schema, **options))

    def describe_operation(self, method: str) -> dict[str, Any]:
        """Return the OpenAPI properties that this blueprint's operations with `method` share."""
        error_response = {"description": "Error", "content": {"application/json": {"schema": ErrorSchema}}}
        return {"responses": {"default": error_response}}

    def _add_view(self, method: str, rule: str, options: dict[str, Any]) -> Callable[[ViewT], ViewT]:
        def register_view(view: ViewT) -> ViewT:
            first_word, *other_words = view.__name__.split("_")
            operation_id = first_word + "".join(word.capitalize() for word in other_words)
            documented_view = self.doc(operationId=operation_id, **self.describe_operation(method))(view)
            self.add_url_rule(rule, view_func=documented_view, methods=[method], **options)
            return view

        return register_view
