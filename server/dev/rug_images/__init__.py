"""Procedural top-down rug images: a design charts the knots, and a surface renders them as yarn."""
