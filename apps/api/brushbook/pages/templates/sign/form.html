{% extends "sign/page.html" %}

{% block title %}{{ document.title }}{% endblock %}
{% block body_class %}{{ "centered" if document.is_complete else "" }}{% endblock %}
{% block status_badge %}{{ ui.badge("Sent", "success") if document.is_complete else ui.badge("To fill in", "warning") }}{% endblock %}

{% block content %}
{% if document.is_complete %}
{{ ui.outcome("check", "Thank you", business.name ~ " received your answers on " ~ document.submitted_at | datetime(business) ~ ". If anything changes, write to " ~ business.reply_email ~ ".", "success") }}
{% else %}
{{ ui.page_title(document.title, "For " ~ document.client_name) }}
{% if errors %}{{ ui.alert("Your other answers are still here.", title="Please check the marked questions.") }}{% endif %}
<form id="answers" class="stack" method="post" action="{{ action_url }}">
  {{ forms.form_fields(document.fields, answers, errors) }}
  {{ ui.retry_alert() }}
</form>
{{ forms.privacy_note(business) }}
{% endif %}
{% endblock %}

{% block footer %}
{% if not document.is_complete %}
{% call ui.sticky_footer() %}{{ ui.button("Send answers", form="answers") }}{% endcall %}
{% endif %}
{% endblock %}
