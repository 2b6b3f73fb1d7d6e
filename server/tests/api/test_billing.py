import hmac
import json
from datetime import datetime, timedelta
from itertools import permutations
from urllib.parse import parse_qs, urlsplit

import pytest

from rosette.clock import get_now
from tests.api.support import DOLLAR_TYPE_ID

NOW = get_now()


def purchase(user, plan_id="annual"):
    return user.post("/billing/purchase", json={"planId": plan_id})


def open_checkout(user, plan_id="annual"):
    """Return the subscription's reference."""
    (reference,) = parse_qs(urlsplit(purchase(user, plan_id).json["checkoutUrl"]).query)[
        "reference"
    ]
    return reference


def create_event(event_type, days_ago, paid_days=None):
    event = {
        "id": f"{event_type}-{days_ago}",
        "type": event_type,
        "occurredAt": (NOW - timedelta(days=days_ago)).isoformat(),
    }
    if paid_days:
        expires_at = NOW + timedelta(days=paid_days - days_ago)
        event |= {"planId": "monthly", "expiresAt": expires_at.isoformat()}
    return event


ACTIVATED = create_event("activated", days_ago=40, paid_days=30)
RENEWED = create_event("renewed", days_ago=10, paid_days=30)
CANCELED = create_event("canceled", days_ago=5)
REFUNDED = create_event("refunded", days_ago=2)


@pytest.fixture
def send_event(app, user):
    """Send an event for the checkout that `user` opened after their trial."""
    user.set_plan("monthly", "expired")
    reference = open_checkout(user)
    event_secret = app.config["BILLING_EVENT_SECRET"]

    def sign_and_send(event, secret=event_secret):
        body = json.dumps({"reference": reference} | event).encode()
        headers = {"X-Signature": hmac.digest(secret.encode(), body, "sha256").hex()}
        return app.test_client().post(
            "/billing/events", data=body, headers=headers, content_type="application/json"
        )

    return sign_and_send


def test_plans_state_their_trials_and_limits(user):
    plans = user.get("/billing/plans").json["plans"]

    terms = {plan["id"]: (plan["trialDays"], plan["dailyScanLimit"]) for plan in plans}
    assert terms == {"monthly": (3, 30), "annual": (7, 200)}


def test_sold_prices_are_promised_only_with_sale_records(user):
    assert not user.get("/billing/plans").json["hasSaleRecords"]

    user.post("/dev/sales", json={"catalogTypeId": DOLLAR_TYPE_ID})

    assert user.get("/billing/plans").json["hasSaleRecords"]


@pytest.mark.parametrize(("plan_id", "trial_days"), [("monthly", 3), ("annual", 7)])
def test_first_purchase_starts_the_trial(user, time_machine, plan_id, trial_days):
    now = get_now().replace(microsecond=0) + timedelta(seconds=1)
    time_machine.move_to(now, tick=False)

    entitlement = purchase(user, plan_id).json["entitlement"]

    assert (entitlement["tier"], entitlement["status"]) == (plan_id, "trial")
    assert datetime.fromisoformat(entitlement["expiresAt"]) == now + timedelta(days=trial_days)


def test_trial_ends_without_any_job_or_charge(user, time_machine):
    purchase(user, "monthly")
    time_machine.move_to(get_now() + timedelta(days=3, seconds=1))

    entitlement = user.get_entitlement()

    assert (entitlement["tier"], entitlement["status"]) == ("free", "expired")


def test_second_purchase_grants_nothing_and_leads_to_the_checkout(user):
    trial = purchase(user, "monthly").json["entitlement"]

    result = purchase(user, "annual").json

    assert result["entitlement"] == trial
    assert result["checkoutUrl"].startswith(
        "https://pay.example.com/checkout?shop=rosette&plan=annual&"
    )


def test_purchase_says_when_there_is_no_checkout(user, set_config):
    set_config(CHECKOUT_URL=None)
    purchase(user)

    assert purchase(user).json["code"] == "checkout_unavailable"


def test_payment_activates_the_plan_that_was_paid_for(user, send_event):
    send_event(RENEWED)

    entitlement = user.get_entitlement()

    assert (entitlement["tier"], entitlement["status"]) == ("monthly", "active")
    assert entitlement["willRenew"]


@pytest.mark.parametrize("events", list(permutations([ACTIVATED, RENEWED, CANCELED])))
def test_cancellation_keeps_the_paid_period_in_any_order(user, send_event, events):
    for event in events:
        send_event(event)

    entitlement = user.get_entitlement()

    assert (entitlement["expiresAt"], entitlement["willRenew"]) == (RENEWED["expiresAt"], False)


@pytest.mark.parametrize("events", [(RENEWED, REFUNDED), (REFUNDED, RENEWED)])
def test_refund_ends_the_paid_period_in_any_order(user, send_event, events):
    for event in events:
        send_event(event)

    assert user.get_entitlement()["status"] == "expired"


def test_replayed_event_changes_nothing(user, send_event):
    send_event(RENEWED)
    send_event(REFUNDED)

    assert send_event(RENEWED | {"occurredAt": NOW.isoformat()}).status_code == 204
    assert user.get_entitlement()["status"] == "expired"


def test_change_of_plan_refers_to_the_running_subscription(user, send_event):
    reference = open_checkout(user, "monthly")
    send_event(RENEWED)

    assert open_checkout(user, "annual") == reference


def test_purchase_after_a_cancellation_is_a_new_subscription(user, send_event):
    reference = open_checkout(user)
    send_event(RENEWED)
    send_event(CANCELED)

    assert open_checkout(user) != reference


def test_payment_follows_a_restored_account(user, other_user, send_event):
    user.verify_email("ada@example.com")
    other_user.verify_email("ada@example.com")

    send_event(RENEWED)

    assert other_user.get_entitlement()["status"] == "active"


def test_wrongly_signed_event_grants_nothing(user, send_event):
    assert send_event(RENEWED, secret="guess").status_code == 401
    assert not user.get_entitlement()["isPremium"]


def test_events_are_refused_without_a_configured_secret(send_event, set_config):
    set_config(BILLING_EVENT_SECRET=None)

    assert send_event(RENEWED, secret="").status_code == 401


def test_forged_reference_is_refused(user, send_event):
    assert list(send_event(RENEWED | {"reference": user.id}).json["fieldErrors"]) == ["reference"]


def test_payment_needs_its_period(send_event):
    assert send_event(create_event("activated", days_ago=1)).status_code == 422


def test_operator_grants_a_plan(user, run_command):
    run_command("plans", "grant", user.id, "annual", "--days", 30)

    assert user.get("/account").json["usage"]["dailyLimit"] == 200


def test_operator_revokes_a_plan(subscriber, run_command):
    run_command("plans", "revoke", subscriber.id)

    assert subscriber.get_entitlement()["status"] == "expired"
