"""Rug names: an Indian place, river, raga or word, followed by the design's own suffix."""

from collections.abc import Iterable, Iterator
from itertools import cycle, islice

from dev.seed.design_profiles import DESIGN_PROFILES

PREFIX_TEXT = """
Amer Neela Samode Bundi Sahil Pushkar Kovalam Orchha Konark Leela Mandu Chanderi Hampi Kumaon
Gulab Neemrana Zanskar Jamuni Sundari Alwar Nubra Shalimar Narlai Holi Ajmer Almora Amba Ananda
Anjuna Araku Aravalli Asavari Auli Avani Badami Bagru Bahar Banas Barmer Basant Beas Bekal Belur
Betwa Bhuj Bijapur Chail Chamba Chambal Champa Chandni Chenab Chilika Coorg Dalia Darbari Deeg
Deogarh Dhara Dhruva Diya Dwarka Ellora Gagan Gauri Girnar Gokarna Gomti Gulmarg Gwalior Hansa
Hemis Ila Indra Ira Jalore Jhansi Jhelum Juhi Kabini Kafi Kalka Kalyani Kamal Kangra Kanha Kasauli
Kaveri Kesar Kinnaur Kiran Kochi Konkan Kosi Kullu Kutch Ladakh Lalit Lonar Luni Madhu Mahi
Malabar Malhar Malwa Manali Mandawa Marwar Maya Meera Megha Mewar Mira Mogra Munnar Mysore Nagaur
Nalini Nanda Narmada Nilgiri Nishat Noor Osian Padma Pali Panna Parvati Patan Periyar Pichola
Ranakpur Ravi Reva Rohet Roshni Rupa Sanchi Sarang Satpura Sawan Shimla Sitara Spiti Surya Sutlej
Tapti Tara Tawang Teesta Thar Tulsi Udaya Ujjain Usha Vaigai Varkala Veda Vindhya Yaman Yamuna
Zoya
"""
PREFIXES = PREFIX_TEXT.split()


def generate_names(design_names: Iterable[str]) -> Iterator[str]:
    """Yield one distinct name per entry of `design_names`."""
    used_names: set[str] = set()
    for index, design_name in enumerate(design_names):
        suffix = DESIGN_PROFILES[design_name].name_suffix
        candidates = (f"{prefix} {suffix}" for prefix in islice(cycle(PREFIXES), index, None))
        name = next(candidate for candidate in candidates if candidate not in used_names)
        used_names.add(name)
        yield name
