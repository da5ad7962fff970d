"""Style and motif words by category id. A phrase listed twice selects both categories."""

STYLE_PHRASES = {
    "oriental": """
        oriental, traditional, classic, persian, turkish, mughal, medallion, ornate, formal, heriz,
        serapi, tabriz, kashan, isfahan, nain, sarouk, kerman, bidjar, oushak, ushak, bokhara,
        ziegler, mamluk, victorian
    """,
    "contemporary": """
        contemporary, modern, mid century, midcentury, minimalist, minimal, scandinavian, scandi,
        nordic, japandi, urban, industrial, ombre, gradient
    """,
    "floral": """
        floral, flower, flowered, flowery, botanical, botanic, leaf, leaves, leafy, foliage, vine,
        blossom, bloom, rose, peony, peonies, tulip, daisy, daisies, sunflower, poppy, poppies,
        lotus, wildflower, paisley, chintz, aubusson, tree of life, cottagecore
    """,
    "transitional": "transitional, updated traditional, modern classic, damask",
    "geometric": """
        geometric, geometrical, geometry, geo, chevron, zigzag, zig zag, herringbone, stripe,
        striped, stripy, checkered, chequered, checked, checker, checkerboard, plaid, gingham,
        diamond, hexagon, honeycomb, triangle, greek key, art deco, bauhaus, trellis, lattice,
        circles, squares
    """,
    "tribal": """
        tribal, boho, bohemian, ethnic, nomadic, kilim, kelim, kazak, gabbeh, baluch, qashqai,
        turkmen, ikat, southwestern, southwest, south western, aztec, navajo
    """,
    "moroccan": """
        moroccan, morocco, boho, bohemian, berber, beni ourain, azilal, boujad, marrakech, trellis
    """,
    "abstract": "abstract, watercolor, watercolour, painterly, marble, marbled, brushstroke, swirl",
    "vintage": """
        vintage, antique, antiqued, distressed, faded, overdyed, over dyed, worn, aged, retro,
        heirloom, shabby chic
    """,
    "solid": "solid, plain, unpatterned, single color, one color, no pattern, without pattern",
    "natural": "natural, natural fiber, natural fibre, undyed, organic, rustic",
}
