import schemathesis
from django.conf import settings

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


def get_operation(endpoint):
    method, path = endpoint.split()
    return SCHEMA[path][method]


def iterate_uuid_field_names(node, field_name=None):
    """Yield the name of every UUID parameter or property under `node`, following references."""
    if isinstance(node, list):
        for child in node:
            yield from iterate_uuid_field_names(child, field_name)
    if not isinstance(node, dict):
        return
    if "$ref" in node:
        node = SCHEMA.raw_schema["components"]["schemas"][node["$ref"].rpartition("/")[2]]
    if node.get("format") == "uuid":
        yield field_name
    for property_name, child in node.get("properties", {}).items():
        yield from iterate_uuid_field_names(child, property_name)
    other_children = [child for key, child in node.items() if key != "properties"]
    yield from iterate_uuid_field_names(other_children, node.get("name", field_name))
