"""Words that structure a query without describing a rug."""


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


NEGATION_WORDS = _split_words(
    "no not non neither without except excluding exclude minus avoid never dont"
)

# A negation continues across these: "no silk or jute".
ALTERNATIVE_WORDS = _split_words("or nor")

CONNECTIVE_WORDS = _split_words(
    "a an and at but by for from in into nor of on or the to under with that which is are my our"
)

# Skipped between a negation and its object: "not too large", "dont want any silk".
FILLER_WORDS = _split_words("a an any too very really want like made of from in with be")

STOP_WORDS = (
    CONNECTIVE_WORDS
    | FILLER_WORDS
    | _split_words(
        """
        rug rugs carpet carpets mat mats area arearug arearugs floor throw accent alfombra alfombras
        tapete room rooms home house indoor decor style styled design pattern patterned print look
        color tone toned shade shape shaped size sized piece pieces pc pcs set sets pack x ft feet
        foot inch inches cm price priced dollar dollars hand handmade knotted handknotted
        i im me we you it its this some something anything please show find need looking buy shop
        get have has can will would do good best nice great new only all pure
        """
    )
)

WORD_ALIASES = {
    "colour": "color",
    "colors": "color",
    "colours": "color",
    "colored": "color",
    "coloured": "color",
    "cr\u00e8me": "creme",
    "\u00e9cru": "ecru",
    "ombr\u00e9": "ombre",
}

# Vocabulary words shorter than spelling.MIN_TARGET_LENGTH are correction targets only when listed
# here: rare short words such as "umber" are one edit away from too many brand and product names.
SHORT_CORRECTION_TARGETS = _split_words(
    """
    blue navy indigo teal aqua green olive maroon orange yellow gold pink blush purple violet brown
    beige taupe khaki white ivory cream grey gray silver black wool silk jute round circle square
    runner small medium large floral flower modern tribal solid shaggy fluffy living dining office
    carpet rugs area cheap
    """
)
