"""Whether a requested size is sold in the requested shapes, and which size replaces it if not."""

from sqlalchemy import Double, Integer, bindparam, cast, func, select, true

from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.search import conditions
from kargha.search.criteria import Filters
from kargha.search.schemas import SoldSize

_RUG_IDS_OF_SHAPES = select(Rug.id).where(Rug.active, conditions.FACETED_RUG_CONDITIONS["shapes"])

# The order selects ix_rug_variants_size. EXISTS would scan the whole table when no row matches.
IS_SIZE_UNSOLD = (
    select(RugVariant.rug_id)
    .where(RugVariant.active, conditions.SIZE_CONDITION, RugVariant.rug_id.in_(_RUG_IDS_OF_SHAPES))
    .order_by(RugVariant.length_cm, RugVariant.width_cm, RugVariant.rug_id)
    .limit(1)
    .scalar_subquery()
    .is_(None)
)

# In the order of ix_rug_variants_size, DISTINCT needs no hash table.
_SIZES = (
    select(RugVariant.width_cm, RugVariant.length_cm)
    .where(RugVariant.active)
    .distinct()
    .order_by(RugVariant.length_cm, RugVariant.width_cm)
    .subquery()
)
# The distance is a sum of log ratios, so 30 cm matters more on a doormat than on a 9x12.
_WIDTH_DISTANCE, _LENGTH_DISTANCE = (
    func.abs(func.ln(cast(column, Double) / bindparam(column.name, type_=Integer)))
    for column in _SIZES.c
)
_DISTANCE = (func.coalesce(_WIDTH_DISTANCE, 0) + _LENGTH_DISTANCE).label("distance")
_SORTED_SIZES = select(_SIZES, _DISTANCE).order_by(_DISTANCE, *_SIZES.c).subquery()
_SOLD_VARIANT = (
    select(RugVariant.rug_id)
    .where(
        RugVariant.active,
        RugVariant.width_cm == _SORTED_SIZES.c.width_cm,
        RugVariant.length_cm == _SORTED_SIZES.c.length_cm,
        # IS TRUE makes PostgreSQL hash the ids once, instead of joining again for each size.
        RugVariant.rug_id.in_(_RUG_IDS_OF_SHAPES).is_(True),
    )
    .limit(1)
    .lateral()
)
# Sizes are tried from the nearest, and the first one that is sold ends the statement.
_NEAREST_SIZE_STATEMENT = (
    select(_SORTED_SIZES)
    .join(_SOLD_VARIANT, true())
    .order_by(_SORTED_SIZES.c.distance, _SORTED_SIZES.c.width_cm, _SORTED_SIZES.c.length_cm)
    .limit(1)
)


def find_nearest_size(filters: Filters) -> SoldSize | None:
    """Return the size closest to that of `filters`, or None if no rug has `filters.shapes`."""
    row = db.session.connection().execute(_NEAREST_SIZE_STATEMENT, vars(filters)).first()
    if row is None:
        return None
    return SoldSize(width_cm=row.width_cm if filters.width_cm else None, length_cm=row.length_cm)
