{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}{{ title }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block body_class %}centered{% endblock %}
{% block content %}
{{ ui.outcome("phone", title, message) }}
{{ ui.button("Open Brushbook", href=app_url, trailing_icon="arrow-right") }}
<div class="card stack-tight">
  <h2>On a computer?</h2>
  <p class="muted">Brushbook runs on your phone. Open the same email there and tap its button.</p>
</div>
{% endblock %}
