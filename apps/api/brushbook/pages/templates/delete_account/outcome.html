{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}{{ title }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block body_class %}centered{% endblock %}
{% block content %}{{ ui.outcome(icon, title, message) }}{% endblock %}
