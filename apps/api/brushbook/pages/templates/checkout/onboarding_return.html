{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}Card payments{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block body_class %}centered{% endblock %}
{% block content %}
{% if is_expired %}
{{ ui.outcome("clock", "That Stripe link has expired", "Go back to Brushbook and continue setup. Stripe keeps what you entered.", "warning") }}
{% else %}
{{ ui.outcome("card", "Back to Brushbook", "The app shows whether card payments are on, or what Stripe still needs.") }}
{% endif %}
{{ ui.button("Open Brushbook", href=app_url, trailing_icon="arrow-right") }}
{% endblock %}
