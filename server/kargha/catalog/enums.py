from enum import StrEnum


class Material(StrEnum):
    WOOL = "wool"
    SILK = "silk"
    JUTE = "jute"


class Shape(StrEnum):
    RECTANGLE = "rectangle"
    ROUND = "round"
    RUNNER = "runner"
    SQUARE = "square"


class SizeBand(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    OVERSIZE = "oversize"


class ColorFamily(StrEnum):
    BLUE = "blue"
    TEAL = "teal"
    GREEN = "green"
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    PINK = "pink"
    PURPLE = "purple"
    BROWN = "brown"
    BEIGE = "beige"
    WHITE = "white"
    GREY = "grey"
    BLACK = "black"
    MULTI = "multi"


class RoomType(StrEnum):
    LIVING_ROOM = "living_room"
    BEDROOM = "bedroom"
    DINING_ROOM = "dining_room"
    HALLWAY = "hallway"
    ENTRYWAY = "entryway"
    KITCHEN = "kitchen"
    OFFICE = "office"
    NURSERY = "nursery"
