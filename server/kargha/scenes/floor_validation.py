"""Checks that four marked points can be a rectangle on the floor, seen from above it."""

from collections.abc import Sequence

import numpy as np

MIN_FLOOR_SIDE_CM = 50
MAX_FLOOR_SIDE_CM = 1500
# A corner may lie outside the photo by up to the photo's own width or height.
MIN_COORDINATE = -1
MAX_COORDINATE = 2
# The sine of the sharpest and of the flattest accepted corner, about 3 degrees.
MIN_CORNER_SINE = 0.05
MIN_SIDE_LENGTH = 0.02
MIN_AREA = 0.01
CORNER_ORDER = "far left, far right, near right, near left"


def find_floor_points_problem(floor_points: Sequence[Sequence[float]]) -> str | None:
    """Return a message for staff about the first defect of floor_points, or None."""
    if len(floor_points) != 4 or any(len(point) != 2 for point in floor_points):
        return f"Mark exactly four floor points: {CORNER_ORDER}."
    points = np.array(floor_points, float)
    if not ((points >= MIN_COORDINATE) & (points <= MAX_COORDINATE)).all():
        return "A floor point is too far outside the photo."

    sides = np.roll(points, -1, axis=0) - points
    side_lengths = np.linalg.norm(sides, axis=1)
    if side_lengths.min() < MIN_SIDE_LENGTH:
        return "Two floor points are in the same place. Move them apart."
    next_sides = np.roll(sides, -1, axis=0)
    turns = sides[:, 0] * next_sides[:, 1] - sides[:, 1] * next_sides[:, 0]
    if np.abs(turns / (side_lengths * np.roll(side_lengths, -1))).min() < MIN_CORNER_SINE:
        return "Three floor points are on one line. Mark the four corners of a rectangle."

    clockwise_turn_count = int((turns > 0).sum())
    if clockwise_turn_count == 2:
        return f"The sides between the floor points cross. Mark them in order: {CORNER_ORDER}."
    if clockwise_turn_count == 0:
        return f"The floor points run anticlockwise. Mark them in order: {CORNER_ORDER}."
    if clockwise_turn_count != 4:
        return "One floor point is inside the other three. Mark the four corners of a rectangle."

    if points[:2, 1].mean() >= points[2:, 1].mean():
        return f"The far points must be higher in the photo than the near ones: {CORNER_ORDER}."

    # The four corner triangles cover a convex quadrilateral twice.
    if turns.sum() / 4 < MIN_AREA:
        return "The floor points are too close together. Mark the whole area where a rug can lie."
    center = points.mean(0)
    if not ((center > 0) & (center < 1)).all():
        return "The middle of the marked floor must be inside the photo."
    return None
