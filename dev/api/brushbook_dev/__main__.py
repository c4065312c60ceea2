"""The dev entry point: HTTP and Socket.IO on one port, and the worker."""

import os
import signal
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack, redirect_stdout
from datetime import time
from threading import Thread

from flask_migrate import upgrade
from werkzeug.serving import is_running_from_reloader, run_simple

from brushbook.businesses.models import Business
from brushbook.config import Config
from brushbook.database.session import db
from brushbook.live.server import attach_socket_server
from brushbook.notifications.delivery import send_due_mail
from brushbook_dev import databases, environment
from brushbook_dev.accounts import DEV_PASSWORD
from brushbook_dev.app import create_dev_app
from brushbook_dev.clock import set_time_of_day
from brushbook_dev.demo import get_or_create_demo_business
from brushbook_dev.signals import exit_cleanly_on_signals
from brushbook_dev.worker import run_worker


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="brushbook_dev", description=__doc__)
    parser.add_argument("--lan", action="store_true", help="accept connections from the local network")
    parser.add_argument("--reset", action="store_true", help="delete the database, its media and its mail first")
    parser.add_argument("--time-of-day", type=time.fromisoformat, metavar="HH:MM", help="start the clock at this time")
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--reload", action="store_true", help="restart the HTTP server when a Python file changes")
    mode.add_argument(
        "--temporary", action="store_true", help="use a new, empty database, and exit when standard input closes"
    )
    return parser.parse_args()


def print_demo_details(business: Business, config: Config) -> None:
    print(f"\nDemo login:    {business.owner.email} / {DEV_PASSWORD}")
    print(f"Booking page:  {business.page_url}")
    print(f"Mailbox:       {config.public_url}/dev/mailbox\n")


def prepare_database(config: Config, *, with_demo: bool) -> None:
    with create_dev_app(config).app_context():
        upgrade()
        if with_demo:
            business = get_or_create_demo_business()
            db.session.commit()
            # The demo's mail goes to the mailbox only; printed, it would scroll the login out of view.
            with redirect_stdout(None):
                send_due_mail()
            print_demo_details(business, config)
        # The worker is forked next and must not inherit open connections.
        db.session.close()
        db.engine.dispose()


def terminate_when_input_closes() -> None:
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def run_dev_server(arguments: Namespace, cleanup: ExitStack) -> None:
    environ = cleanup.enter_context(environment.use_temporary_data(os.environ)) if arguments.temporary else os.environ
    public_address = environment.find_lan_address() if arguments.lan else environment.LOOPBACK_ADDRESS
    variables = environment.build_variables(environ, public_address)
    config = environment.load_dev_config(variables)
    if arguments.time_of_day is not None:
        set_time_of_day(arguments.time_of_day)

    # With --reload this module runs again in a child process, which only serves HTTP.
    if not is_running_from_reloader():
        databases.check_redis(config.redis_url)
        if arguments.reset:
            environment.delete_data(variables)
        databases.create_database_if_missing(variables["DATABASE_URL"])
        prepare_database(config, with_demo=not arguments.temporary)
        cleanup.enter_context(run_worker(config))
    if arguments.temporary:
        Thread(target=terminate_when_input_closes, daemon=True).start()

    app = create_dev_app(config)
    attach_socket_server(app, "threading")
    bind_address = "0.0.0.0" if arguments.lan else environment.LOOPBACK_ADDRESS
    run_simple(bind_address, int(variables["PORT"]), app, threaded=True, use_reloader=arguments.reload)


if __name__ == "__main__":
    exit_cleanly_on_signals()
    with ExitStack() as exit_stack:
        run_dev_server(parse_arguments(), exit_stack)
