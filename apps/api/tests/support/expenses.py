from tests.support.documents import make_line


def create_expense(artist, **values):
    return artist.create("/expenses", {"kind": "parking", "unit_cost_cents": 1200, "is_billable": True, **values})


def get_expense(artist, expense):
    return artist.get(f"/expenses/{expense['id']}").json


def make_expense_line(expense):
    return {
        **make_line(expense["unit_cost_cents"], description="Parking"),
        "source_type": "expense",
        "source_id": expense["id"],
    }
