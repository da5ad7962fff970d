"""The bit mask by which search filters and counts materials, which is cheaper than an array."""

from collections.abc import Iterable

from kargha.catalog.enums import Material

# Rug.material_mask is generated from these values, so a change needs a migration.
BIT_BY_MATERIAL = {Material.WOOL: 1, Material.SILK: 2, Material.JUTE: 4}


def compute_material_mask(materials: Iterable[str]) -> int:
    return sum({BIT_BY_MATERIAL[Material(material)] for material in materials})
