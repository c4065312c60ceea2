{# The base of the manage pages. Show nothing of `booking.client`: the link's holder may not be that client. #}
{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "booking_parts.html" as parts %}
{% set overview_url = url_for("manage.show_page", token=booking.manage_token) %}

{% macro booking_facts() %}
{{ parts.fact("calendar", booking.start_at | date(business, "full"), booking.start_at | time_range(booking.end_at, business) ~ " · " ~ business | zone_name) }}
{{ parts.fact("sparkle", services_text) }}
{{ parts.fact("location", location_text) }}
{% endmacro %}

{% block head %}{{ parts.stylesheet() }}{% endblock %}
