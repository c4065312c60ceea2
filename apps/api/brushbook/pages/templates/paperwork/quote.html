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
{{ parts.quote_answer_forms(
  url_for('paperwork.answer_quote', token=link.public_token, quote_id=quote.id, answer='accepted'),
  url_for('paperwork.answer_quote', token=link.public_token, quote_id=quote.id, answer='declined'),
  business.name,
  max_reason_length,
) }}
{% endif %}
{% endblock %}

{% block footer %}
{% if is_open %}
{% call ui.sticky_footer() %}{{ ui.button("Accept quote", icon="check", form="accept") }}{% endcall %}
{% endif %}
{% endblock %}
