"""`flask sales`: operator commands."""

from flask.cli import AppGroup

sales_group = AppGroup("sales", help="Manage the recorded sales.")
