from rosette.analysis.report import Verdict
from tests.analysis.assessment.builders import (
    make_findings,
    make_findings_with_text,
    make_line,
    make_report,
    make_side,
)

ALL_SEEN = dict.fromkeys(["watermark", "security-thread", "raised-print", "microprint"], True)
PERFECT_FINDINGS = make_findings(
    series_name="2017A", sides=[make_side(), make_side(side="back")], sides_agree=True
)


def assess(answers, findings=PERFECT_FINDINGS):
    return make_report(findings, checklist_answers=answers).authenticity


def test_photo_alone_gives_at_most_70():
    authenticity = assess({})

    assert (authenticity.score, authenticity.verdict) == (70, Verdict.CONSISTENT)


def test_all_features_seen_gives_95():
    authenticity = assess(ALL_SEEN)

    assert (authenticity.score, authenticity.verdict) == (95, Verdict.CHECKED_BY_HAND)


def test_key_feature_counts_more_than_a_minor_one():
    assert assess({"watermark": True}).score > assess({"microprint": True}).score


def test_missing_key_feature_is_suspicious_whatever_else_was_seen():
    authenticity = assess(ALL_SEEN | {"watermark": False})

    assert authenticity.score < 40
    assert authenticity.verdict is Verdict.SUSPICIOUS


def test_missing_minor_feature_is_inconclusive():
    assert assess(ALL_SEEN | {"raised-print": False}).verdict is Verdict.INCONCLUSIVE


def test_answers_do_not_redeem_a_replica():
    findings = make_findings_with_text(make_line("PLAY MONEY"))

    assert assess(ALL_SEEN, findings).verdict is Verdict.REPLICA


def test_answer_for_a_feature_of_another_type_is_ignored():
    assert assess({"hologram": False}) == assess({})


def test_checklist_is_ordered_by_method_and_holds_the_answers():
    checklist = assess({"microprint": True, "watermark": False}).checklist

    assert [(item.feature.id, item.is_seen) for item in checklist] == [
        ("microprint", True),
        ("raised-print", None),
        ("watermark", False),
        ("security-thread", None),
    ]


def test_failed_checks_are_listed_first():
    findings = make_findings(sides=[make_side(), make_side(side="back")], sides_agree=False)

    assert assess({}, findings).photo_checks[0].id == "sides"
