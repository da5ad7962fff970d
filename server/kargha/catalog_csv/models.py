from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kargha.accounts.models import User
from kargha.catalog.models import Rug
from kargha.catalog_csv.report import ImportReport
from kargha.core.database import Base, CreatedAt, PrimaryKey


class ImportStatus(StrEnum):
    CHECKING = "checking"
    READY = "ready"
    APPLYING = "applying"
    APPLIED = "applied"
    FAILED = "failed"


RUNNING_STATUSES = (ImportStatus.CHECKING, ImportStatus.APPLYING)


class CatalogImport(Base):
    """A product file that staff uploaded. A worker previews it, and applies it once confirmed."""

    __tablename__ = "catalog_imports"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    file_name: Mapped[str]
    file_key: Mapped[str]
    should_update_stock: Mapped[bool]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.CHECKING)
    progress_pct: Mapped[int] = mapped_column(default=0)
    report_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB, deferred=True)
    failure_message: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    user: Mapped[User | None] = relationship()

    @property
    def report(self) -> ImportReport | None:
        return None if self.report_json is None else ImportReport.model_validate(self.report_json)


class ImportedRug(Base):
    """What a product file said about a rug that only its images can complete."""

    __tablename__ = "imported_rugs"

    rug_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("rugs.id", ondelete="CASCADE"), primary_key=True
    )
    # Normalized file names, the top-down image first.
    image_names: Mapped[list[str]] = mapped_column(default=list)
    # The key under which each further photo was stored, by name.
    photo_keys: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    # Whether a draft goes on sale when its image arrives.
    should_publish: Mapped[bool] = mapped_column(default=False)

    rug: Mapped[Rug] = relationship()

    @property
    def is_awaiting_sale(self) -> bool:
        return self.should_publish and self.rug.published_at is None
