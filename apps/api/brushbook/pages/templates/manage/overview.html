{% extends "manage/page.html" %}
{% import "checkout/parts.html" as checkout %}
{# status: (badge, tone, icon, title, message) #}
{% set badge, tone, icon, title, message = {
  "requested": ("Requested", "warning", "clock", "Request sent", business.name ~ " will confirm by email. Your time is held until then."),
  "confirmed": ("Confirmed", "success", "check", "You’re booked", business.name ~ " looks forward to seeing you."),
  "checked_in": ("Checked in", "info", "sparkle", "You’re checked in", "Enjoy your time with " ~ business.name ~ "."),
  "completed": ("Completed", "neutral", "sparkle", "Thank you", business.name ~ " would love to see you again."),
  "cancelled": ("Cancelled", "neutral", "close", "Booking cancelled", "This time is no longer held for you."),
  "no_show": ("Missed", "neutral", "clock", "We missed you", "Get in touch with " ~ business.name ~ " about this booking."),
  "awaiting_checkout": ("To pay", "warning", "clock", "Pay to finish booking", booking.is_awaiting_checkout and "Your time is held until " ~ booking.checkout_expires_at | time(business) ~ " " ~ business | zone_name ~ "."),
  "abandoned": ("Not booked", "neutral", "clock", "Your time was released", "The payment wasn’t finished in time."),
}["awaiting_checkout" if booking.is_awaiting_checkout else "abandoned" if booking.is_abandoned else booking.status] %}
{% set is_upcoming = booking.status in ("requested", "confirmed") %}
{% set token = booking.manage_token %}

{% block title %}Your booking{% endblock %}
{% block header_trailing %}{{ ui.badge(badge, tone) }}{% endblock %}

{% block content %}
{% if error %}{{ ui.alert(error) }}{% endif %}
{% if is_moved and is_upcoming %}{{ ui.alert("Your booking has moved to the new time.", "success") }}{% endif %}
{{ ui.outcome(icon, title, message, tone) }}
<div class="card list">{{ booking_facts() }}</div>

{% if card_amounts %}{{ checkout.pay_button(business, card_amounts, overview_url ~ "/checkout", variant="outline" if booking.status == "confirmed" and "deposit" not in card_amounts else "primary") }}{% endif %}
{% if booking.is_awaiting_checkout %}
<form class="stack" method="post" action="{{ url_for('manage.cancel_booking', token=token) }}">{{ ui.button("Release this time", variant="ghost") }}</form>
{% elif is_upcoming %}
{{ ui.button("Add to calendar", href=url_for("manage.download_calendar_file", token=token), icon="calendar", variant="outline" if "deposit" in card_amounts else "primary") }}
{% if can_change %}
<div class="button-row">
  {{ ui.button("Change time", href=url_for("manage.show_move_form", token=token), variant="outline", size="small") }}
  {{ ui.button("Cancel booking", href=url_for("manage.show_cancel_form", token=token), variant="outline", size="small") }}
</div>
<p class="note">{{ ui.icon("shield") }}Move or cancel here until {{ change_deadline | datetime(business, "weekday") }}.</p>
{% else %}
<p class="note">To move or cancel this booking, contact {{ business.name }}.</p>
{% endif %}
{% if prices %}
<div class="card list">
  <div class="stack-tight">{{ parts.price_rows(business, prices) }}</div>
  {{ parts.payment_fact(business, prices, card_amounts | length > 0) }}
</div>
{% endif %}
{% elif business.published and booking.status != "checked_in" %}
{{ ui.button("Book another time", href=url_for("book.show_services", slug=business.slug)) }}
{% endif %}

{% if booking.submitted_name %}
<div class="card list">
  {{ parts.fact("person", booking.submitted_name, [booking.submitted_email, booking.submitted_phone] | select | join("\n")) }}
  {% if booking.client_message %}
  {% call parts.disclosure("Your message") %}<p class="policy muted prose">{{ booking.client_message }}</p>{% endcall %}
  {% endif %}
  {% call parts.disclosure("Policies you accepted") %}<p class="policy muted prose">{{ booking.accepted_policies }}</p>{% endcall %}
</div>
{% endif %}
{{ parts.contact_links(business) }}
{% endblock %}
