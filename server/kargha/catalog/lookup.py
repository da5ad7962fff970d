import re

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.core.errors import NotFoundError
from kargha.core.settings import get_settings

# A slug is never all digits, so the two kinds of reference cannot be confused.
ID_PATTERN = re.compile(r"[0-9]{1,18}")

_PUBLISHED_RUGS = select(Rug).options(joinedload(Rug.variants)).where(Rug.published_at.is_not(None))
_RUG_BY_ID = _PUBLISHED_RUGS.where(Rug.id == bindparam("reference"))
_RUG_BY_SLUG = _PUBLISHED_RUGS.where(Rug.slug == bindparam("reference"))


def get_published_rug(id_or_slug: str) -> Rug:
    """Return a rug that is for sale or retired, with its variants loaded. A draft is not found."""
    statement = _RUG_BY_ID if ID_PATTERN.fullmatch(id_or_slug) else _RUG_BY_SLUG
    rug = db.session.scalars(statement, {"reference": id_or_slug}).unique().one_or_none()
    if rug is None:
        raise NotFoundError(f"no rug has the id or slug {id_or_slug!r}")
    return rug


def build_share_url(slug: str) -> str:
    return f"{get_settings().public_url}/products/{slug}"
