import csv
from io import StringIO

from tests.support.documents import create_sent_document, record_payment
from tests.support.stripe import list_payments


def add_payment(artist, amount_cents, paid_at="2027-06-01T07:00:00-04:00", **values):
    return record_payment(artist, create_sent_document(artist), amount_cents, paid_at=paid_at, **values)


def read_report(artist, start_date="2027-06-01", end_date="2027-06-30"):
    response = artist.get("/earnings/report", query_string={"start_date": start_date, "end_date": end_date})
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"))))


def test_month_net_is_gross_less_fees_and_refunds(artist):
    payment = add_payment(artist, 10_000, tip_cents=2000, fee_cents=300)
    artist.post(f"/payments/{payment['id']}/refund", {"amount_cents": 1000})

    month = artist.get("/earnings").json["months"][-1]

    assert (month["gross_cents"], month["fee_cents"], month["net_cents"]) == (12_000, 300, 10_700)


def test_months_follow_the_business_time_zone(artist):
    add_payment(artist, 5000, "2027-05-31T23:30:00-04:00")

    months = artist.get("/earnings").json["months"]

    assert [(month["start_date"], month["net_cents"]) for month in months[-2:]] == [
        ("2027-05-01", 5000),
        ("2027-06-01", 0),
    ]


def test_all_time_includes_months_before_the_chart(artist):
    add_payment(artist, 5000, "2020-01-01T12:00:00Z")

    assert artist.get("/earnings").json["all_time_net_cents"] == 5000


def test_reversed_payment_does_not_count(artist):
    artist.post(f"/payments/{add_payment(artist, 5000)['id']}/reverse")

    assert artist.get("/earnings").json["all_time_net_cents"] == 0


def test_payments_of_another_business_do_not_count(artist, other_artist):
    add_payment(other_artist, 5000)

    assert artist.get("/earnings").json["all_time_net_cents"] == 0
    assert read_report(artist) == []


def test_list_filters_by_method(artist):
    add_payment(artist, 100, method="cash")
    add_payment(artist, 200, method="transfer")

    assert [payment["amount_cents"] for payment in list_payments(artist, method="cash")] == [100]


def test_list_end_date_includes_the_whole_local_day(artist):
    add_payment(artist, 100, "2027-05-31T23:30:00-04:00")
    add_payment(artist, 200, "2027-06-01T00:00:00-04:00")

    assert [payment["amount_cents"] for payment in list_payments(artist, end_date="2027-05-31")] == [100]


def test_report_gives_a_partial_payment_its_share_of_the_tax(artist):
    record_payment(artist, create_sent_document(artist, tax_rate_bp=800), 5400, fee_cents=150)

    (row,) = read_report(artist)

    assert (row["Gross"], row["Tax included"], row["Fee"], row["Net"]) == ("54.00", "4.00", "1.50", "52.50")


def test_report_subtracts_expenses(artist):
    artist.create("/expenses", {"date": "2027-06-02", "kind": "mileage", "qty": "10.5", "unit_cost_cents": 70})

    (row,) = read_report(artist)

    assert (row["Type"], row["Expense"], row["Net"]) == ("Expense", "7.35", "-7.35")


def test_report_escapes_formulas(artist):
    client = artist.create_client(name="=SUM(A1:A9)")
    record_payment(artist, create_sent_document(artist, client_id=client["id"]), 100, provider_ref="@ref")

    (row,) = read_report(artist)

    assert (row["Client"], row["Reference"]) == ("'=SUM(A1:A9)", "'@ref")


def test_report_returns_422_for_a_reversed_range(artist):
    assert artist.get("/earnings/report?start_date=2027-06-02&end_date=2027-06-01").status_code == 422


def test_report_query_count_does_not_grow_with_the_payments(artist, record_queries):
    for _ in range(5):
        add_payment(artist, 100)

    with record_queries() as statements:
        read_report(artist)

    assert len(statements) <= 4
