{% extends "sign/page.html" %}
{% import "pay/parts.html" as parts %}
{% set quote = link.quote %}
{% set is_open = quote.status == "sent" %}

{% block title %}{{ view.title }}{% endblock %}
{% block head %}{{ super() }}<link rel="stylesheet" href="{{ get_static_url('pay.css') }}">{% endblock %}

{% block content %}
{{ ui.page_title("Your quote", view.number ~ " · " ~ link.booking.start_at | date(business, "full")) }}
{% if not is_open %}
{{ ui.alert("To continue, ask " ~ business.reply_email ~ " for a new one.", "warning", {"declined": "You declined this quote.", "expired": "This quote has expired."}.get(quote.status, "This quote was withdrawn.")) }}
{% endif %}
{{ parts.line_items_and_totals(view) }}
{% if view.notes %}{{ parts.text_card("Notes", view.notes) }}{% endif %}
{% if is_open %}
{% if steps | length > 1 %}
<p class="note">Next: {{ steps[1:] | map(attribute="label") | join(", ") | lower }}. You can stop and come back to this link at any time.</p>
{% endif %}
<form id="accept" method="post" action="{{ url_for('paperwork.answer_quote', token=link.public_token, quote_id=quote.id, answer='accepted') }}">{{ ui.retry_alert() }}</form>
<details class="decline">
  <summary class="button button-ghost">Decline this quote</summary>
  <form class="card stack" method="post" action="{{ url_for('paperwork.answer_quote', token=link.public_token, quote_id=quote.id, answer='declined') }}">
    {{ ui.field("reason", "Message to " ~ business.name, type="textarea", optional=true, maxlength=max_reason_length) }}
    {{ ui.retry_alert() }}
    {{ ui.button("Decline quote", variant="outline") }}
  </form>
</details>
{% endif %}
{% endblock %}

{% block footer %}
{% if is_open %}
{% call ui.sticky_footer() %}{{ ui.button("Accept quote", icon="check", form="accept") }}{% endcall %}
{% endif %}
{% endblock %}
