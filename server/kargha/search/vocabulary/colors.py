"""Color names by family. A name that is usually a motif, such as lemon, needs "color" after it."""

from kargha.catalog.enums import ColorFamily

COLOR_PHRASES = {
    ColorFamily.BLUE: """
        blue, bluish, blueish, blu, navy, indigo, cobalt, denim, azure, sapphire, cerulean,
        periwinkle, cornflower, ultramarine, chambray, lapis, delft, wedgwood, azul, sky blue,
        baby blue, royal blue, powder blue, steel blue, slate blue, ice blue, ocean blue, sea blue,
        midnight blue, french blue, prussian blue, smoke blue, navyblue, lightblue, darkblue,
        skyblue, lavender blue
    """,
    ColorFamily.TEAL: """
        teal, turquoise, aqua, aquamarine, cyan, seafoam, sea foam, verdigris, petrol, duck egg,
        duck egg blue, teal blue, teal green, turquoise blue, turquoise green, aqua blue,
        aqua green, peacock blue, peacock green, petrol blue, tiffany blue, seafoam green,
        sea foam green, robins egg, robins egg blue, robin egg blue, turquois, turquesa
    """,
    ColorFamily.GREEN: """
        green, greenish, grn, sage, olive, emerald, mint, moss, lime, jade, chartreuse, celadon,
        pistachio, viridian, malachite, verde, forest green, hunter green, kelly green, army green,
        bottle green, apple green, sea green, grass green, pine green, avocado green, khaki green,
        darkgreen, lightgreen
    """,
    ColorFamily.RED: """
        red, reddish, burgundy, maroon, crimson, scarlet, ruby, wine, merlot, bordeaux, claret,
        cabernet, garnet, oxblood, cranberry, vermilion, carmine, madder, rojo, roja, brick red,
        cherry red, blood red, tomato red, rust red, berry red, brick color, cherry color,
        marron
    """,
    ColorFamily.ORANGE: """
        orange, orangey, rust, rusty, terracotta, terra cotta, terracota, tangerine, copper, amber,
        apricot, persimmon, paprika, sienna, naranja, burnt orange, burnt sienna, pumpkin color,
        clay color, coral orange, peach orange, terra cota
    """,
    ColorFamily.YELLOW: """
        yellow, yellowish, gold, golden, mustard, ochre, ocher, saffron, goldenrod, canary, citron,
        marigold, turmeric, maize, amarillo, amarilla, dorado, dorada, lemon yellow,
        butter yellow, honey color, lemon color
    """,
    ColorFamily.PINK: """
        pink, pinkish, blush, fuchsia, fuschia, fushia, magenta, coral, salmon, peach, cerise,
        hot pink, baby pink, rose pink, dusty rose, dusky rose, old rose, rose gold, rose color,
        bubblegum, raspberry, rosada, rosado
    """,
    ColorFamily.PURPLE: """
        purple, purplish, violet, lavender, lilac, plum, mauve, eggplant, aubergine, amethyst,
        mulberry, morado, morada, grape color, orchid color
    """,
    ColorFamily.BROWN: """
        brown, brownish, brn, chocolate, mocha, espresso, chestnut, walnut, mahogany, cocoa,
        caramel, cognac, bronze, umber, sepia, toffee, cinnamon, russet, tobacco, marrón,
        coffee brown, coffee color, rust brown, golden brown, camel brown, copper brown
    """,
    ColorFamily.BEIGE: """
        beige, tan, taupe, khaki, camel, sand, oatmeal, ecru, champagne, greige, fawn, flax, buff,
        latte, biscuit, neutral, nude, wheat color, stone color, linen color, natural color
    """,
    ColorFamily.WHITE: """
        white, whitish, wht, ivory, cream, creme, creamy, off white, offwhite, eggshell, alabaster,
        vanilla, blanco, blanca, snow white, pearl white, bone color, bone white, b w
    """,
    ColorFamily.GREY: """
        grey, gray, greyish, grayish, gry, silver, silvery, charcoal, slate, pewter, graphite,
        gunmetal, anthracite, platinum, gris, ash grey, ash gray, dove grey, dove gray, steel grey,
        steel gray, smoke grey, smoke gray, stone grey, stone gray, lightgrey,
        lightgray, darkgrey, darkgray
    """,
    # "b w" is also listed under white: it is how "b&w" splits into words.
    ColorFamily.BLACK: "black, blk, ebony, onyx, noir, obsidian, jet black, negra, b w",
    ColorFamily.MULTI: """
        multi, multicolor, multicolored, multicolour, multicoloured, multi color, colorful,
        colourful, rainbow, many color, mixed color, bright color
    """,
}
