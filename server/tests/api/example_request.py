"""A valid request whose ids are placeholders, so that a test can replace any one field."""

from dataclasses import dataclass, replace
from functools import reduce
from operator import getitem
from urllib.parse import quote, urlencode

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@dataclass(frozen=True)
class RowId:
    """The id of the household's existing row called `name`."""

    name: str


@dataclass(frozen=True)
class NewId:
    """The client's id for a new row in the table of the row called `name`."""

    name: str


@dataclass(frozen=True)
class OperationId:
    """A new operation's id, which refers to no row."""


@dataclass(frozen=True)
class StoredText:
    """Text that a user types and the server stores."""


@dataclass(frozen=True)
class ExampleRequest:
    # As in the OpenAPI file, for example "PUT /expenses/{id}".
    endpoint: str
    # Its keys are among "path", "query", "json" and "multipart". A bytes value is a file.
    parts: dict

    @property
    def operation_type(self):
        operations = self.parts.get("json", {}).get("operations")
        return operations[0]["type"] if operations else None

    def __str__(self):
        return self.operation_type or self.endpoint

    def list_fields(self):
        """Return (key_path, value) for every scalar field."""
        return list(iterate_scalars(self.parts))

    def get_field(self, key_path):
        return reduce(getitem, key_path, self.parts)

    def replace_field(self, key_path, value):
        parts = map_scalars(self.parts, lambda scalar: scalar)
        reduce(getitem, key_path[:-1], parts)[key_path[-1]] = value
        return replace(self, parts=parts)

    def map_fields(self, convert):
        return replace(self, parts=map_scalars(self.parts, convert))

    def send(self, client):
        method, path_template = self.endpoint.split()
        path_values = {key: quote(str(value)) for key, value in self.parts.get("path", {}).items()}
        url = f"{path_template.format(**path_values)}?{urlencode(self.parts.get('query', {}))}"
        send_request = getattr(client, method.lower())
        if "json" in self.parts:
            return send_request(url, self.parts["json"], format="json")
        if "multipart" in self.parts:
            form = {
                key: SimpleUploadedFile(key, value) if isinstance(value, bytes) else value
                for key, value in self.parts["multipart"].items()
            }
            return send_request(url, form, format="multipart")
        return send_request(url)


def iterate_scalars(value, key_path=()):
    if not isinstance(value, dict | list):
        yield key_path, value
        return
    for key, child in value.items() if isinstance(value, dict) else enumerate(value):
        yield from iterate_scalars(child, (*key_path, key))


def map_scalars(value, convert):
    if isinstance(value, dict):
        return {key: map_scalars(child, convert) for key, child in value.items()}
    if isinstance(value, list):
        return [map_scalars(child, convert) for child in value]
    return convert(value)


def parametrize_fields(examples, value_type=object):
    """Run a test once for each field of `examples` whose value is a `value_type`."""
    parameters = [
        pytest.param(example, key_path, id=f"{example} {'.'.join(map(str, key_path))}")
        for example in examples
        for key_path, value in example.list_fields()
        if isinstance(value, value_type)
    ]
    return pytest.mark.parametrize(("example", "key_path"), parameters)
