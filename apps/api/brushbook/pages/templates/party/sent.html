{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}Answers sent{% endblock %}
{% block body_class %}centered{% endblock %}

{% block content %}
{{ ui.outcome("check", "Thank you", business.name ~ " has your answers. Nobody else in the party can see them.", "success") }}
{{ ui.button("Fill it in for someone else", href=url_for(".show_form", token=token), variant="outline", icon="person") }}
{% endblock %}
