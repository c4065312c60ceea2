"""The operator's `flask plan` commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup
from sqlalchemy import select

from brushbook.accounts.models import User
from brushbook.businesses.models import Business
from brushbook.clock import get_now
from brushbook.database.session import db
from brushbook.plans.models import PurchaseState
from brushbook.plans.operations import set_operator_grant

plan_commands = AppGroup("plan", help="Grant or revoke the Pro plan.")


@plan_commands.command("grant")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 36_500), help="Length of the grant. Without it, the grant has no end.")
def grant_pro(email: str, days: int | None) -> None:
    """Grant Pro to the business of the account EMAIL."""
    business = _get_business(email)
    set_operator_grant(business, PurchaseState.ACTIVE, get_now() + timedelta(days=days) if days else None)
    _commit_and_report(business)


@plan_commands.command("revoke")
@click.argument("email")
def revoke_pro(email: str) -> None:
    """End the grant of the account EMAIL. A store purchase is not affected."""
    business = _get_business(email)
    set_operator_grant(business, PurchaseState.EXPIRED, get_now())
    _commit_and_report(business)


def _get_business(email: str) -> Business:
    business = db.session.scalar(select(Business).join(Business.owner).where(User.email == email.strip().lower()))
    if business is None:
        raise click.ClickException(f"No business belongs to email={email}")
    return business


def _commit_and_report(business: Business) -> None:
    db.session.commit()
    click.echo(f"{business.name}: plan={business.plan}")
