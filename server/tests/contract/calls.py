"""Turns a row of the route table into an HTTP request whose parts a test can replace."""

import json
import re
from dataclasses import dataclass
from io import BytesIO
from urllib.parse import quote, urlencode

from PIL import Image


def build_photo():
    output = BytesIO()
    Image.new("RGB", (8, 8), "navy").save(output, "JPEG")
    return output.getvalue()


def fill_templates(template, values):
    if isinstance(template, dict):
        return {name: fill_templates(item, values) for name, item in template.items()}
    if isinstance(template, list):
        return [fill_templates(item, values) for item in template]
    return template.format(**values) if isinstance(template, str) else template


def encode_text(text):
    return text.encode(errors="surrogatepass")


def encode_fields(fields):
    return urlencode({name: encode_text(value) for name, value in fields.items()})


def encode_path_segment(text):
    # The client would resolve "." and ".." to the path of another route.
    return quote(encode_text(text), safe="").replace(".", "%2E")


@dataclass
class Call:
    method: str
    path_template: str
    # Maps "path", "query", "headers" and at most one of "json", "form" and "files" to its fields.
    parts: dict

    def send(self, client, *, raw_body=None, content_type=None):
        segments = {name: encode_path_segment(value) for name, value in self.parts["path"].items()}
        url = f"{self.path_template.format(**segments)}?{encode_fields(self.parts['query'])}"
        headers = {name: encode_text(value) for name, value in self.parts["headers"].items()}
        if raw_body is None and "json" in self.parts:
            raw_body, content_type = json.dumps(self.parts["json"]), "application/json"
        elif raw_body is None and "form" in self.parts:
            raw_body = encode_fields(self.parts["form"])
            content_type = "application/x-www-form-urlencoded"
        if content_type:
            headers["Content-Type"] = content_type
        files = self.parts.get("files") if raw_body is None else None
        return client.request(self.method, url, headers=headers, content=raw_body, files=files)


def get_part_templates(route):
    path_values = {name: f"{{{name}}}" for name in re.findall(r"{(\w+)}", route.name)}
    parts = {
        "path": path_values | route.path_values,
        "query": route.query,
        "headers": route.headers,
        "json": route.json,
        "form": route.form,
        "files": {"file": build_photo()} if route.has_photo else None,
    }
    return {name: fields for name, fields in parts.items() if fields is not None}


def build_call(route, values):
    parts = fill_templates(get_part_templates(route), values)
    if values["session_token"]:
        parts["headers"].setdefault("Authorization", f"Bearer {values['session_token']}")
    return Call(*route.name.split(), parts)
