{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}Inquiry sent{% endblock %}
{% block body_class %}centered{% endblock %}

{% block content %}
{{ ui.outcome("mail", "Inquiry sent", business.name ~ " will check the date and answer by email. It isn’t reserved yet.", "success") }}
{{ ui.button("Back to the booking page", href=url_for("book.show_services", slug=business.slug), variant="outline") }}
{% endblock %}
