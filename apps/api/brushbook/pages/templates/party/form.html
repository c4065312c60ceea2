{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "sign/parts.html" as forms %}

{% block title %}About you{% endblock %}
{% block head %}{{ forms.stylesheet() }}{% endblock %}

{% block content %}
{{ ui.page_title("A little about you", client_name ~ "’s party · " ~ start_at | date(business)) }}
{% if errors %}{{ ui.alert("Your other answers are still here.", title="Please check the marked questions.") }}{% endif %}
<form id="answers" class="stack" method="post" action="{{ request.path }}">
  {{ ui.field("name", "Your name", request.form.get("name", ""), errors.get("name"), required=true, autocomplete="name", autocapitalize="words", maxlength=200, dir="auto") }}
  {{ ui.field("phone", "Phone", request.form.get("phone", ""), errors.get("phone"), type="tel", optional=true, autocomplete="tel", maxlength=40) }}
  {{ forms.form_fields(fields, answers, errors, prefix) }}
  {{ ui.retry_alert() }}
</form>
{{ forms.privacy_note(business) }}
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}{{ ui.button("Send answers", form="answers") }}{% endcall %}
{% endblock %}
