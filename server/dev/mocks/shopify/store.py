"""Keeps the mock's records in SQLite, so that they outlive the development server."""

import sqlite3
from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from threading import Lock

from dev.mocks.shopify.records import Draft, Order

_SCHEMA = """
CREATE TABLE IF NOT EXISTS drafts (id TEXT PRIMARY KEY, invoice_token TEXT UNIQUE, body TEXT);
CREATE TABLE IF NOT EXISTS orders (id TEXT PRIMARY KEY, updated_at REAL, body TEXT);
"""


class RecordStore:
    def __init__(self, path: Path | None) -> None:
        """Without a `path`, the records are kept in memory."""
        if path is not None:
            path.parent.mkdir(parents=True, exist_ok=True)
        self._connection = sqlite3.connect(path or ":memory:", check_same_thread=False)
        self._connection.executescript(_SCHEMA)
        self._lock = Lock()

    def save_draft(self, draft: Draft) -> None:
        row = (draft.id, draft.invoice_token, draft.model_dump_json())
        self._write("INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)", [row])

    def delete_draft(self, draft_id: str) -> None:
        self._write("DELETE FROM drafts WHERE id = ?", [(draft_id,)])

    def get_draft(self, draft_id: str) -> Draft | None:
        bodies = self._read("SELECT body FROM drafts WHERE id = ?", draft_id)
        return Draft.model_validate_json(bodies[0]) if bodies else None

    def get_draft_by_token(self, invoice_token: str) -> Draft | None:
        bodies = self._read("SELECT body FROM drafts WHERE invoice_token = ?", invoice_token)
        return Draft.model_validate_json(bodies[0]) if bodies else None

    def list_drafts(self) -> list[Draft]:
        return [Draft.model_validate_json(body) for body in self._read("SELECT body FROM drafts")]

    def save_orders(self, orders: Iterable[Order]) -> None:
        rows = [
            (order.id, order.updated_at.timestamp(), order.model_dump_json()) for order in orders
        ]
        self._write("INSERT OR REPLACE INTO orders VALUES (?, ?, ?)", rows)

    def get_order(self, order_id: str) -> Order | None:
        bodies = self._read("SELECT body FROM orders WHERE id = ?", order_id)
        return Order.model_validate_json(bodies[0]) if bodies else None

    def list_orders(self, updated_since: datetime, offset: int, limit: int) -> list[Order]:
        bodies = self._read(
            "SELECT body FROM orders WHERE updated_at >= ? ORDER BY updated_at LIMIT ? OFFSET ?",
            updated_since.timestamp(),
            limit,
            offset,
        )
        return [Order.model_validate_json(body) for body in bodies]

    def clear(self) -> None:
        with self._lock:
            self._connection.executescript("DELETE FROM drafts; DELETE FROM orders;")

    def _read(self, statement: str, *parameters: object) -> list[str]:
        with self._lock:
            return [body for (body,) in self._connection.execute(statement, parameters)]

    def _write(self, statement: str, rows: Iterable[tuple[object, ...]]) -> None:
        with self._lock, self._connection:
            self._connection.executemany(statement, rows)
