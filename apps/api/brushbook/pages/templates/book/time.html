{% extends "book/step.html" %}
{% import "time_picker.html" as time_picker %}
{% set step_number = selection.step_count - 1 %}
{% set back_url = selection.build_url("book.show_locations" if selection.has_location_step else "book.show_services") %}
{% set prices = selection.prices %}

{% block title %}Choose a time{% endblock %}

{% block content %}
{{ ui.page_title("Choose a time", [
  selection.services | join(", ", "name"),
  selection.duration_min | duration,
  "By quote" if prices.needs_quote else prices.subtotal_cents | price(business),
  "Travel to " ~ selection.location.zone.name if selection.location.zone else none,
] | select | join(" · ")) }}
{% if error %}{{ ui.alert(error ~ (" Your details are saved." if form_method == "post" else "")) }}{% endif %}
<div class="columns columns-even">
  {{ time_picker.month_form(business, picker, url_for("book.show_times", slug=business.slug), form_method, hidden_fields) }}
  <form id="times" class="stack" action="{{ url_for('book.show_details', slug=business.slug) }}" method="{{ form_method }}">
    {{ parts.hidden_inputs(hidden_fields) }}
    {{ time_picker.time_options(business, picker) }}
  </form>
</div>
{% endblock %}

{% block footer %}
{% if selection.card_amounts %}
{% set payment_text = prices.deposit_cents | money(business) ~ (" deposit" if "deposit" in selection.card_amounts else "") ~ " to book" %}
{% else %}
{% set payment_text = "Priced by quote" if prices.needs_quote else "Pay at appointment" %}
{% endif %}
{{ time_picker.footer(business, picker, "Continue", payment_text) }}
{% endblock %}
