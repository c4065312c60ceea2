from flask import Response

from brushbook.database.session import db


def end_transaction(response: Response) -> Response:
    """Commit the request's transaction before the response is sent, or roll it back on an error status."""
    if not db.session.registry.has():
        return response
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response
