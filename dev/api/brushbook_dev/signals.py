import signal
import sys

EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def exit_cleanly_on_signals() -> None:
    """Turn EXIT_SIGNALS into SystemExit, so that context managers stop child processes and drop databases."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, _exit_once)


def _exit_once(*_args: object) -> None:
    # Ctrl+C arrives from the terminal and again from the parent; the second signal must not interrupt the clean-up.
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)
