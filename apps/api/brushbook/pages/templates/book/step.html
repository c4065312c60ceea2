{# The base of the booking steps. A step after the first sets `step_number` and `back_url`. #}
{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "booking_parts.html" as parts %}
{% set step_count = selection.step_count %}

{% block head %}
{{ parts.stylesheet() }}
{% if selection.preview_token or step_number is defined %}<meta name="robots" content="noindex">{% endif %}
{% endblock %}
{% block body_class %}wide{% endblock %}

{% block header_leading %}{{ parts.back_link(back_url) }}{% endblock %}
{% block header_trailing %}<p class="header-detail">Step {{ step_number }} of {{ step_count }}</p>{% endblock %}
{% block header_progress %}
<div class="progress">
  {% for number in range(1, step_count + 1) %}<span{% if number <= step_number %} class="done"{% endif %}></span>{% endfor %}
</div>
{% endblock %}
