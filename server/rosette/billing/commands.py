"""`flask plans`: operator commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup

from rosette.accounts.commands import find_user, print_account
from rosette.billing.entitlements import add_entitlement, end_entitlements
from rosette.billing.models import EntitlementSource
from rosette.billing.plans import PlanId
from rosette.clock import get_now

plans_group = AppGroup("plans", help="Grant and revoke plans.")


@plans_group.command("grant")
@click.argument("id_or_email")
@click.argument("plan_id", type=click.Choice([plan_id.value for plan_id in PlanId]))
@click.option("--days", type=click.IntRange(1, 36_500), required=True, help="Length from now.")
def grant_plan(id_or_email: str, plan_id: str, days: int) -> None:
    """Give a user a plan without a payment."""
    user = find_user(id_or_email)
    expires_at = get_now() + timedelta(days=days)
    add_entitlement(user, EntitlementSource.OPERATOR, PlanId(plan_id), expires_at)
    print_account(user)


@plans_group.command("revoke")
@click.argument("id_or_email")
def revoke_plans(id_or_email: str) -> None:
    """End a user's plans now. This does not cancel a subscription at the checkout."""
    user = find_user(id_or_email)
    end_entitlements(user)
    print_account(user)
