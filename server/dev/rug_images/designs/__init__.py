"""The design functions by name."""

from collections.abc import Callable
from functools import partial

from dev.rug_images.designs import (
    abstract,
    classical,
    floral_fields,
    gabbeh,
    geometric,
    moroccan,
    natural,
    solid,
    tribal,
)
from dev.rug_images.designs.classical import (
    DISTRESSED_STYLE,
    NEW_STYLE,
    OVERDYED_STYLE,
    WASHED_STYLE,
    create_classical_design,
)
from dev.rug_images.designs.tribal import create_tribal_design
from dev.rug_images.model import Design, DesignContext

DESIGN_FACTORIES: dict[str, Callable[[DesignContext], Design]] = {
    "medallion": partial(create_classical_design, classical.create_medallion_field, NEW_STYLE),
    "open_medallion": partial(create_classical_design, classical.create_open_field, NEW_STYLE),
    "herati": partial(create_classical_design, classical.create_herati_medallion_field, NEW_STYLE),
    "heriz": partial(create_classical_design, classical.create_heriz_field, NEW_STYLE),
    "oushak": partial(create_classical_design, classical.create_oushak_field, NEW_STYLE),
    "vines": partial(create_classical_design, classical.create_repeating_vine_field, NEW_STYLE),
    "ogee": partial(create_classical_design, floral_fields.create_ogee_field, NEW_STYLE),
    "paisley": partial(create_classical_design, floral_fields.create_boteh_field, NEW_STYLE),
    "garden": partial(create_classical_design, floral_fields.create_panel_field, NEW_STYLE),
    "sprigs": partial(create_classical_design, floral_fields.create_sprig_field, NEW_STYLE),
    "washed_oushak": partial(create_classical_design, classical.create_oushak_field, WASHED_STYLE),
    "washed_medallion": partial(create_classical_design, classical.create_open_field, WASHED_STYLE),
    "washed_ogee": partial(create_classical_design, floral_fields.create_ogee_field, WASHED_STYLE),
    "distressed_medallion": partial(
        create_classical_design, classical.create_medallion_field, DISTRESSED_STYLE
    ),
    "distressed_heriz": partial(
        create_classical_design, classical.create_heriz_field, DISTRESSED_STYLE
    ),
    "overdyed": partial(create_classical_design, classical.create_medallion_field, OVERDYED_STYLE),
    "gul_column": partial(create_tribal_design, tribal.paint_gul_column),
    "central_gul": partial(create_tribal_design, tribal.paint_central_gul),
    "gul_lattice": partial(create_tribal_design, tribal.paint_gul_lattice),
    "gul_rows": partial(create_tribal_design, tribal.paint_gul_rows),
    "gabbeh_stripes": gabbeh.create_stripe_design,
    "gabbeh_landscape": gabbeh.create_landscape_design,
    "gabbeh_patchwork": gabbeh.create_patchwork_design,
    "shag_lattice": moroccan.create_lattice_design,
    "shag_double_lattice": moroccan.create_double_lattice_design,
    "shag_registers": moroccan.create_register_design,
    "shag_checker": moroccan.create_checker_design,
    "brushwork": abstract.create_brushwork_design,
    "agate": abstract.create_agate_design,
    "hatched_blocks": abstract.create_hatched_block_design,
    "contours": abstract.create_contour_design,
    "horizon": abstract.create_horizon_design,
    "trellis": geometric.create_trellis_design,
    "herringbone": geometric.create_herringbone_design,
    "arches": geometric.create_arch_design,
    "stepped_diamonds": geometric.create_stepped_diamond_design,
    "triangles": geometric.create_triangle_design,
    "framed": solid.create_framed_design,
    "ombre": solid.create_ombre_design,
    "carved": solid.create_carved_design,
    "jute_rings": natural.create_ring_design,
    "jute_diamonds": natural.create_woven_diamond_design,
    "jute_stripes": natural.create_woven_stripe_design,
    "jute_checks": natural.create_woven_check_design,
}
