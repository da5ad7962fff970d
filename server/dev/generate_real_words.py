"""Write the English words that search must not treat as typos. Run after a vocabulary change."""

from spellchecker import SpellChecker

from kargha.search.spelling import REAL_WORDS_PATH, find_nearest_target


def list_real_words() -> list[str]:
    return sorted(word for word in SpellChecker(language="en") if find_nearest_target(word))


if __name__ == "__main__":
    REAL_WORDS_PATH.write_text("\n".join(list_real_words()) + "\n", encoding="utf-8")
