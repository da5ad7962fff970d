"""The shape of every list route. A cursor is opaque to clients; it holds a row offset."""

from typing import Generic, Self, TypeVar

from pydantic import Field

from kargha.core.schemas import RequestSchema, Schema

DEFAULT_PAGE_SIZE = 24
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,7}$")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def offset(self) -> int:
        return int(self.cursor or 0)

    def get_next_cursor(self, total_count: int) -> str | None:
        next_offset = self.offset + self.limit
        return str(next_offset) if next_offset < total_count else None


class Page(Schema, Generic[Item]):
    """Subclass it for each item type, so that the OpenAPI schema has a plain name."""

    items: list[Item]
    total_count: int
    next_cursor: str | None

    @classmethod
    def from_items(cls, items: list[Item]) -> Self:
        """A list that is always short enough to send whole."""
        return cls(items=items, total_count=len(items), next_cursor=None)
