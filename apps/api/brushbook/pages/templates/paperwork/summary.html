{% extends "sign/page.html" %}
{% import "paperwork/parts.html" as parts %}
{% set booking = link.booking %}
{% set when = booking.start_at | datetime(business, "full") ~ " (" ~ business | zone_name ~ ")" %}

{% block title %}Your paperwork{% endblock %}

{% block content %}
{% if is_closed %}
{{ ui.outcome("close", "This booking is closed", "There is nothing to do here. If that is a surprise, write to " ~ business.reply_email ~ ".", "neutral") }}
{{ parts.contract_download(link) }}
{% else %}
{% if booking.status == "requested" %}
{{ ui.outcome("check", "All done", business.name ~ " will confirm your booking for " ~ when ~ ".", "success") }}
{% else %}
{{ ui.outcome("check", "You’re all set", "Your booking for " ~ when ~ " is confirmed.", "success") }}
{% endif %}
{% if steps %}{{ parts.checklist(link, steps) }}{% endif %}
{% endif %}
{% endblock %}
