from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **_options: object) -> object:
        """Deep nesting is a ValueError here; the json module would raise RecursionError."""
        return from_json(s)
