{% extends "layout.html" %}
{% import "components.html" as ui %}
{% set booking = checkout.booking %}
{% set flag = checkout.payment.flag if checkout.payment else none %}
{% set is_unsettled = checkout.status in ("open", "processing") %}

{% block title %}Your payment{% endblock %}
{% block body_class %}centered{% endblock %}

{% block content %}
{% if flag == "slot_taken" %}
{{ ui.outcome("alert", "That time has gone", "Your payment arrived after the time was booked by someone else. " ~ business.name ~ " has been told, and can offer you another time or a refund.", "warning") }}
{% elif flag == "booking_cancelled" %}
{{ ui.outcome("alert", "This booking was cancelled", "Your payment arrived after the cancellation. " ~ business.name ~ " has been told, and can refund it.", "warning") }}
{% elif checkout.status == "paid" and booking and booking.status == "confirmed" %}
{{ ui.outcome("check", "You’re booked", "Thank you. See you on " ~ booking.start_at | datetime(business, "weekday_long") ~ ".", "success") }}
{% elif checkout.status == "paid" %}
{{ ui.outcome("check", "Payment received", "Thank you. " ~ business.name ~ " has your payment.", "success") }}
{% elif is_unsettled %}
{{ ui.outcome("clock", "Checking your payment", "We haven’t heard from the bank yet. If you paid, there’s no need to pay again.", "warning") }}
{% else %}
{{ ui.outcome("close", "This payment didn’t go through", "Nothing was charged.", "neutral") }}
{% endif %}

{% if checkout.status == "paid" %}
<div class="card stack-tight">
  {{ ui.summary_row(checkout.description, checkout.amount_cents | money(business, checkout.currency)) }}
  {% if checkout.tip_cents %}{{ ui.summary_row("Tip", checkout.tip_cents | money(business, checkout.currency)) }}{% endif %}
  {{ ui.summary_row("Paid by card", checkout.gross_cents | money(business, checkout.currency), "total") }}
</div>
{% endif %}
{% if is_unsettled %}{{ ui.button("Check again", href=url_for(".show_outcome", token=checkout.token)) }}{% endif %}
{{ ui.button("View your " ~ (checkout.document.type if checkout.return_path.startswith("/pay/") and checkout.document else "booking"), href=checkout.return_path, variant="outline" if is_unsettled else "primary") }}
{% endblock %}
