{# The base of P2 and of the one link's steps. The one link adds `steps` and `current_step` to the context. #}
{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "sign/parts.html" as forms %}
{% set is_link_step = current_step is defined and current_step is not none %}

{% block head %}{{ forms.stylesheet() }}{% endblock %}
{% block header_trailing %}
{% if is_link_step and steps | length > 1 %}
<p class="header-detail">Step {{ steps.index(current_step) + 1 }} of {{ steps | length }}</p>
{% else %}
{% block status_badge %}{% endblock %}
{% endif %}
{% endblock %}
{% block header_progress %}
{% if is_link_step and steps | length > 1 %}
<div class="progress">
  {% for step in steps %}<span{% if step.is_done or step == current_step %} class="done"{% endif %}></span>{% endfor %}
</div>
{% endif %}
{% endblock %}
