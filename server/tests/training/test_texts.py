from random import Random

import pytest
from msgspec.structs import replace

from training.scripts import load_scripts
from training.texts import convert_to_label, generate_text

SCRIPTS = {script.name: script for script in load_scripts()}


@pytest.mark.parametrize(
    ("script_name", "text", "expected"),
    [
        ("cyrillic", "Сто рублей", "СТО РУБЛЕЙ"),
        ("hebrew", "אבג", "גבא"),
        ("hebrew", "אב 120 גד", "דג 120 בא"),
        ("arabic", "٢٠٢٣/١/٥", "٢٠٢٣/١/٥"),
    ],
)
def test_label_is_upper_case_in_visual_order(script_name, text, expected):
    assert convert_to_label(text, SCRIPTS[script_name]) == expected


def test_label_leaves_out_vowel_signs():
    assert convert_to_label("দুই টাকা", SCRIPTS["bengali"]) == "দই টক"


def test_numbers_use_the_digits_of_their_script():
    script = replace(SCRIPTS["bengali"], number_share=1)
    texts = [generate_text(script, Random(seed)) for seed in range(50)]

    assert set("".join(texts)) <= set("০১২৩৪৫৬৭৮৯/")
