{% extends "manage/page.html" %}

{% block title %}Cancel your booking{% endblock %}
{% block header_leading %}{{ parts.back_link(overview_url) }}{% endblock %}

{% block content %}
{{ ui.page_title("Cancel this booking?", "Your time will be offered to someone else.") }}
<div class="card list">{{ booking_facts() }}</div>
{% if booking.accepted_policies %}
<div class="card list">
  {% call parts.disclosure("Policies you accepted") %}<p class="policy muted prose">{{ booking.accepted_policies }}</p>{% endcall %}
</div>
{% endif %}
{{ ui.alert("Cancelling doesn’t refund a payment by itself. " ~ business.name ~ " handles any refund.", "info") }}
<form id="cancel" action="{{ url_for('manage.cancel_booking', token=booking.manage_token) }}" method="post">{{ ui.retry_alert() }}</form>
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}
{{ ui.button("Keep it", href=overview_url, variant="outline") }}
{{ ui.button("Cancel booking", variant="destructive", form="cancel") }}
{% endcall %}
{% endblock %}
