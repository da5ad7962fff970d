import pytest

HEADER = "query\tcolors\tshape\tmaterials\tsize\tmax_price\tscope\n"


@pytest.fixture
def run_score(app, tmp_path):
    def run_command(content):
        path = tmp_path / "queries.tsv"
        path.write_text(content, encoding="utf-8")
        return app.test_cli_runner().invoke(args=["search", "score", str(path)])

    return run_command


def test_prints_each_mismatch_and_the_score_of_rows_in_scope(run_score):
    result = run_score(
        HEADER
        + "navy wool 2'6\" x 8' runner under $400\tblue\trunner\twool\t2.5x8 ft\t400\trug\n"
        + "sunset rug\torange\t\t\t\t\trug\n"
        + "lamp\tred\t\t\t\t\tnot_a_rug\n"
    )

    assert result.output.splitlines() == [
        "'sunset rug': colors is [], expected ['orange']",
        "1 of 2 correct (50.0%)",
    ]


def test_size_label_in_decimal_feet_is_read_to_the_nearest_inch(run_score):
    result = run_score(HEADER + "6'7\" x 9'7\"\t\t\t\t6.58x9.58 ft\t\trug\n")

    assert result.output.splitlines() == ["1 of 1 correct (100.0%)"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("query\tcolors\n", "header lacks the columns shape"),
        (HEADER, "no row has a scope"),
        (HEADER + "rug\t\t\t\thuge\t\trug\n", "size label 'huge'"),
        (HEADER + "rug\t\t\t\t\tlow\trug\n", "max_price label 'low'"),
    ],
)
def test_invalid_file_fails_with_the_reason(run_score, content, expected_message):
    result = run_score(content)

    assert result.exit_code == 1
    assert expected_message in result.output
