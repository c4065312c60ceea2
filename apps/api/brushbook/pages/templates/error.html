{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}{{ text.title }}{% endblock %}
{% block body_class %}centered{% endblock %}
{% block content %}{{ ui.outcome(text.icon, text.title, text.message) }}{% endblock %}
