"""Rugs that resemble a given one in palette, style and shape."""

from collections.abc import Sequence

import numpy as np
from PIL import ImageColor
from sqlalchemy import Integer, select

from kargha.catalog.cards import CARD_COLUMNS, build_rug_card
from kargha.catalog.colors import RugColor, convert_to_oklab
from kargha.catalog.models import Rug
from kargha.catalog.schemas import RugCard
from kargha.core.database import db

SIMILAR_RUG_COUNT = 12
CANDIDATE_COUNT = 60
COLOR_FAMILY_POINTS = 3
STYLE_POINTS = 2
SHAPE_POINTS = 2
# An Oklab distance of 0.05, a clearly different shade, cancels one shared attribute.
POINTS_PER_OKLAB_UNIT = 40


def find_similar_rugs(rug: Rug) -> list[RugCard]:
    """PostgreSQL picks candidates by shared attributes; their palettes decide the final order."""
    points = (
        (Rug.color_family == rug.color_family).cast(Integer) * COLOR_FAMILY_POINTS
        + Rug.style_category_ids.overlap(rug.style_category_ids).cast(Integer) * STYLE_POINTS
        + (Rug.shape == rug.shape).cast(Integer) * SHAPE_POINTS
    ).label("points")
    candidates = db.session.execute(
        select(*CARD_COLUMNS, Rug.colors, points)
        .where(Rug.active, Rug.id != rug.id)
        .order_by(points.desc(), Rug.id)
        .limit(CANDIDATE_COUNT)
    )
    ranked_rows = sorted(
        candidates,
        key=lambda row: (
            compute_palette_distance(rug.colors, row.colors) * POINTS_PER_OKLAB_UNIT - row.points
        ),
    )
    return [build_rug_card(row) for row in ranked_rows[:SIMILAR_RUG_COUNT]]


def compute_palette_distance(first: Sequence[RugColor], second: Sequence[RugColor]) -> float:
    """Mean Oklab distance from each color to the other palette's nearest, weighted by share."""
    colors = [*first, *second]
    points = convert_to_oklab(
        np.array([ImageColor.getrgb(color["hex"]) for color in colors], float)
    )
    distances = np.linalg.norm(points[: len(first), None] - points[len(first) :], axis=2)
    nearest_distances = np.concatenate([distances.min(axis=1), distances.min(axis=0)])
    return float(np.average(nearest_distances, weights=[color["share"] for color in colors]))
