from tests.factories.catalog import build_variant, create_rug


def list_names(page):
    return [item["name"] for item in page["items"]]


def get_term_statuses(results):
    return {term["kind"]: term["status"] for term in results["parsedQuery"]["terms"]}


def create_sized_rug(name, *sizes, **fields):
    """Each of `sizes` is a tuple of width_cm, length_cm and price_cents."""
    variants = [
        build_variant(width_cm=width_cm, length_cm=length_cm, price_cents=price_cents)
        for width_cm, length_cm, price_cents in sizes
    ]
    return create_rug(variants, name=name, **fields)
