"""A rug's relevance in SQL, with one named parameter for each field of `Ranking`."""

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import aliased

from kargha.catalog.models import Rug
from kargha.search import conditions

# ts_rank is about 0.6 for a word in the name and 0.06 for one in the description.
NAMED_RUG_SCORE = 10.0
NAMED_CATEGORY_SCORE = 0.3
ROOM_SHAPE_SCORE = 0.04
ROOM_MATERIAL_SCORE = 0.01


def _score_if(
    condition: conditions.Condition, score: ColumnElement[float] | float
) -> ColumnElement[float]:
    # Without the casts, PostgreSQL converts from numeric in every row.
    return case((condition, cast(score, Double)), else_=cast(0, Double))


def _build_text_score() -> ColumnElement[float]:
    """The full-text index finds the rugs that have a rank, so no other wide row is read.

    With a join instead of subqueries, PostgreSQL reads the wide row of every rug that passes the
    filters whenever it underestimates their number.
    """
    query_text = bindparam("ranking_tsquery", type_=Text)
    tsquery = conditions.convert_to_tsquery(query_text)
    wide_rug = aliased(Rug)
    matching_ids = select(wide_rug.id).where(wide_rug.search_vector.bool_op("@@")(tsquery))
    rank = select(func.ts_rank(wide_rug.search_vector, tsquery)).where(wide_rug.id == Rug.id)
    return _score_if(query_text.is_not(None) & Rug.id.in_(matching_ids), rank.scalar_subquery())


_ROOM_SHAPES = bindparam("room_shapes", type_=conditions.TEXT_ARRAY)
_ROOM_MATERIAL_MASK = bindparam("room_material_mask", type_=Integer)
_HAS_ONLY_ROOM_MATERIALS = Rug.material_mask.bitwise_and(_ROOM_MATERIAL_MASK) == Rug.material_mask

RELEVANCE_SCORE = (
    _build_text_score()
    + _score_if(Rug.id == any_(conditions.NAMED_RUG_IDS), NAMED_RUG_SCORE)
    + _score_if(Rug.style_category_ids.overlap(conditions.NAMED_CATEGORY_IDS), NAMED_CATEGORY_SCORE)
    + _score_if(Rug.shape == any_(_ROOM_SHAPES), ROOM_SHAPE_SCORE)
    + _score_if(_HAS_ONLY_ROOM_MATERIALS, ROOM_MATERIAL_SCORE)
)
