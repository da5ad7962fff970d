"""The filters and ranking inputs of one search. Field names are the SQL parameter names."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from kargha.catalog.enums import Material, RoomType, Shape, SizeBand
from kargha.catalog.materials import compute_material_mask
from kargha.catalog.sizes import BIT_BY_SIZE_BAND
from kargha.search.schemas import RugListQuery
from kargha.search.terms import Need, ParsedQuery, TermKind

Values = list[str] | None

_UNSUITABLE_MATERIAL_BY_NEED: dict[str, str] = {
    Need.DURABLE: Material.SILK,
    Need.SOFT: Material.JUTE,
}

_SUITABLE_SHAPES_AND_MATERIALS_BY_ROOM: dict[str, tuple[list[str], list[str]]] = {
    RoomType.LIVING_ROOM: ([Shape.RECTANGLE], [Material.WOOL]),
    RoomType.BEDROOM: ([Shape.RECTANGLE], [Material.WOOL, Material.SILK]),
    RoomType.DINING_ROOM: ([Shape.RECTANGLE, Shape.ROUND], [Material.WOOL]),
    RoomType.HALLWAY: ([Shape.RUNNER], [Material.WOOL, Material.JUTE]),
    RoomType.ENTRYWAY: ([Shape.RUNNER, Shape.ROUND], [Material.WOOL, Material.JUTE]),
    RoomType.KITCHEN: ([Shape.RUNNER], [Material.WOOL, Material.JUTE]),
    RoomType.OFFICE: ([Shape.RECTANGLE, Shape.SQUARE], [Material.WOOL, Material.JUTE]),
    RoomType.NURSERY: ([Shape.ROUND, Shape.RECTANGLE], [Material.WOOL]),
}


@dataclass(frozen=True)
class Filters:
    """None leaves a filter off."""

    colors: Values = None
    shapes: Values = None
    material_mask: int | None = None
    category_ids: Values = None
    size_band_mask: int | None = None
    excluded_colors: Values = None
    excluded_shapes: Values = None
    excluded_material_mask: int | None = None
    excluded_category_ids: Values = None
    excluded_size_band_mask: int | None = None
    unsuitable_material_mask: int | None = None
    width_cm: int | None = None
    length_cm: int | None = None
    min_price_cents: int | None = None
    max_price_cents: int | None = None
    min_stock: int | None = None
    variant_id: int | None = None
    keyword_tsquery: str | None = None

    @property
    def selects_variant(self) -> bool:
        """Whether a rug's cheapest variant may fail the filters while another passes."""
        return bool(self.size_band_mask or self.length_cm) or self._has_unsummarized_filter

    @property
    def needs_variant_rows(self) -> bool:
        """Whether the summary columns of a rug are too coarse to tell that it matches."""
        has_size_band_and_price = bool(self.size_band_mask) and self.max_price_cents is not None
        return bool(self.length_cm) or has_size_band_and_price or self._has_unsummarized_filter

    @property
    def narrows_size_bands(self) -> bool:
        """Whether a filter other than the size may exclude bands of Rug.size_band_mask."""
        return self.max_price_cents is not None or self._has_unsummarized_filter

    @property
    def _has_unsummarized_filter(self) -> bool:
        return any(
            (self.excluded_size_band_mask, self.min_price_cents, self.min_stock, self.variant_id)
        )


@dataclass(frozen=True)
class Ranking:
    ranking_tsquery: str | None = None
    room_shapes: Values = None
    room_material_mask: int | None = None
    # These also satisfy the keyword filter.
    named_rug_ids: list[int] | None = None
    named_category_ids: Values = None


# The Filters fields that each kind of term sets.
FIELDS_BY_KIND = {
    TermKind.KEYWORD: ("keyword_tsquery",),
    TermKind.NEED: ("unsuitable_material_mask",),
    TermKind.CATEGORY: ("category_ids",),
    TermKind.MATERIAL: ("material_mask",),
    TermKind.COLOR: ("colors",),
    TermKind.IN_STOCK: ("min_stock",),
    TermKind.SIZE_BAND: ("size_band_mask", "width_cm", "length_cm"),
    TermKind.SIZE: ("size_band_mask", "width_cm", "length_cm"),
    TermKind.SHAPE: ("shapes",),
    TermKind.PRICE: ("min_price_cents", "max_price_cents"),
}


def build_chosen_filters(query: RugListQuery) -> Filters:
    return Filters(
        colors=[*query.color] or None,
        shapes=[*query.shape] or None,
        material_mask=_combine_materials(query.material),
        category_ids=query.category_id or None,
        size_band_mask=_combine_size_bands(query.size_band),
        min_price_cents=query.min_price_cents,
        max_price_cents=query.max_price_cents,
        min_stock=1 if query.in_stock else None,
    )


def build_parsed_filters(parsed_query: ParsedQuery) -> Filters:
    def get_values(kind: TermKind, *, is_negated: bool = False) -> Values:
        return parsed_query.get_values(kind, is_negated=is_negated) or None

    needs = parsed_query.get_values(TermKind.NEED)
    has_only_keywords = all(term.kind == TermKind.KEYWORD for term in parsed_query.terms)
    return Filters(
        colors=get_values(TermKind.COLOR),
        shapes=get_values(TermKind.SHAPE),
        material_mask=_combine_materials(get_values(TermKind.MATERIAL)),
        category_ids=get_values(TermKind.CATEGORY),
        size_band_mask=_combine_size_bands(get_values(TermKind.SIZE_BAND)),
        excluded_colors=get_values(TermKind.COLOR, is_negated=True),
        excluded_shapes=get_values(TermKind.SHAPE, is_negated=True),
        excluded_material_mask=_combine_materials(get_values(TermKind.MATERIAL, is_negated=True)),
        excluded_category_ids=get_values(TermKind.CATEGORY, is_negated=True),
        excluded_size_band_mask=_combine_size_bands(
            get_values(TermKind.SIZE_BAND, is_negated=True)
        ),
        unsuitable_material_mask=_combine_materials(
            [_UNSUITABLE_MATERIAL_BY_NEED[need] for need in needs]
        ),
        width_cm=parsed_query.width_cm,
        length_cm=parsed_query.length_cm,
        min_price_cents=parsed_query.min_price_cents,
        max_price_cents=parsed_query.max_price_cents,
        min_stock=1 if get_values(TermKind.IN_STOCK) else None,
        keyword_tsquery=build_tsquery(parsed_query) if has_only_keywords else None,
    )


def build_ranking(parsed_query: ParsedQuery) -> Ranking:
    ranking = Ranking(ranking_tsquery=build_tsquery(parsed_query))
    if rooms := parsed_query.get_values(TermKind.ROOM):
        shapes, materials = _SUITABLE_SHAPES_AND_MATERIALS_BY_ROOM[rooms[0]]
        return replace(
            ranking, room_shapes=shapes, room_material_mask=compute_material_mask(materials)
        )
    return ranking


def build_tsquery(parsed_query: ParsedQuery) -> str | None:
    """Match any ranking word, and the last one as a prefix. The words hold no operators."""
    return f"{' | '.join(parsed_query.ranking_words)}:*" if parsed_query.ranking_words else None


def build_parameters(filters: Filters, ranking: Ranking) -> dict[str, object]:
    return vars(filters) | vars(ranking)


def list_active_kinds(filters: Filters) -> list[TermKind]:
    return [
        kind
        for kind, fields in FIELDS_BY_KIND.items()
        if any(getattr(filters, field) is not None for field in fields)
    ]


def copy_kinds(target: Filters, source: Filters, kinds: list[TermKind]) -> Filters:
    """Return `target` with the fields of `kinds` taken from `source`."""
    fields = {field for kind in kinds for field in FIELDS_BY_KIND[kind]}
    return replace(target, **{field: getattr(source, field) for field in fields})


def _combine_materials(materials: Sequence[str] | None) -> int | None:
    return compute_material_mask(materials or ()) or None


def _combine_size_bands(size_bands: Sequence[str] | None) -> int | None:
    return sum({BIT_BY_SIZE_BAND[SizeBand(size_band)] for size_band in size_bands or ()}) or None
