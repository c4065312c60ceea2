{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "booking_parts.html" as parts %}
{% import "sign/parts.html" as forms %}

{% block title %}Ask about a date{% endblock %}
{% block head %}{{ parts.stylesheet() }}{{ forms.stylesheet() }}{% endblock %}
{% block header_leading %}{{ parts.back_link(selection.build_url("book.show_services")) }}{% endblock %}

{% block content %}
{{ ui.page_title("Ask about a date", "Any day and any hour, however far ahead. You’ll get an answer by email.") }}
{% if errors %}{{ ui.alert("What you entered is still here.", title="Please check the marked fields.") }}{% endif %}
<form id="inquiry" class="stack" method="post" action="{{ request.path }}">
  {{ parts.hidden_inputs(selection.list_fields()) }}
  <fieldset class="field">
    <legend class="field-label">What is it for?</legend>
    <div class="card options">
      {{ ui.checkbox("kind", "A wedding", kind != "production", value="wedding", type="radio") }}
      {{ ui.checkbox("kind", "A shoot or production", kind == "production", value="production", type="radio") }}
    </div>
    {{ ui.field_error("kind", errors.get("kind")) }}
  </fieldset>
  {{ ui.field("date", "Date", form.get("date", ""), errors.get("date"), type="date", required=true, min=business.today) }}
  {{ ui.field("ready_by", "Everyone ready by", form.get("ready_by", ""), errors.get("ready_by"), type="time", required=true, hint=business | zone_name ~ ", before any photos.") }}
  {{ ui.field("headcount", "How many people need makeup?", form.get("headcount", ""), errors.get("headcount"), type="number", required=true, min=1, max=max_headcount, inputmode="numeric") }}
  {{ ui.field("venue", "Venue", form.get("venue", ""), errors.get("venue"), optional=true, maxlength=200, placeholder="Where you’ll be getting ready") }}
  {{ ui.field("name", "Full name", form.get("name", ""), errors.get("name"), required=true, autocomplete="name", autocapitalize="words", maxlength=200) }}
  {{ ui.field("email", "Email", form.get("email", ""), errors.get("email"), type="email", required=true, autocomplete="email", maxlength=254) }}
  {{ ui.field("phone", "Phone", form.get("phone", ""), errors.get("phone"), type="tel", optional=true, autocomplete="tel", maxlength=40) }}
  {{ ui.field("message", "Message", form.get("message", ""), errors.get("message"), type="textarea", optional=true, maxlength=max_message_length, placeholder="The day, and the look you have in mind") }}
  {{ ui.retry_alert() }}
</form>
<p class="note">{{ ui.icon("info") }}Asking is free and doesn’t reserve the date.</p>
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}
{% if selection.preview_token %}<p class="footer-summary small muted">This is a preview, so nothing can be sent.</p>{% endif %}
{{ ui.button("Send inquiry", form="inquiry", disabled="" if selection.preview_token else none) }}
{% endcall %}
{% endblock %}
