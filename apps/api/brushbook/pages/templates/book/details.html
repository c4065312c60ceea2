{% extends "book/step.html" %}
{% import "sign/parts.html" as forms %}
{% import "checkout/parts.html" as checkout %}
{% set card_amounts = selection.card_amounts %}
{% set step_number = selection.step_count %}
{% set back_url = selection.build_url("book.show_times", date=start_at.date().isoformat()) %}
{% set submit_label = "Continue to payment" if card_amounts else "Request booking" if is_request else "Confirm booking" %}
{% set submit_disabled = "" if selection.preview_token else none %}

{% block title %}Your details{% endblock %}

{% block head %}{{ super() }}{% if intake_forms %}{{ forms.stylesheet() }}{% endif %}{% if card_amounts %}{{ checkout.stylesheet() }}{% endif %}{% endblock %}

{% block content %}
{{ ui.page_title("Your details", "You’re booked as soon as you’ve paid." if card_amounts else "You’ll get an answer by email." if is_request else "You’ll get your confirmation by email.") }}
{% if error %}{{ ui.alert(error) }}{% endif %}
<form id="details" class="columns columns-summary-first" action="{{ url_for('book.submit_booking', slug=business.slug) }}" method="post">
  {# The Enter key activates a form's first submit button, which must not be "Change". #}
  <button class="visually-hidden" tabindex="-1" aria-hidden="true"{{ {"disabled": submit_disabled} | xmlattr }}></button>
  {{ parts.hidden_inputs(selection.list_fields()) }}
  {{ parts.hidden_inputs([("start_at", start_at.isoformat()), ("idempotency_key", details.idempotency_key)]) }}
  <div class="card list">
    {% call parts.fact("calendar", start_at | date(business, "weekday_long"), start_at | time(business) ~ " " ~ business | zone_name ~ " · " ~ selection.duration_min | duration) %}
    {{ ui.button("Change", variant="ghost", size="small", name="date", value=start_at.date(), formnovalidate="", formaction=url_for("book.show_times", slug=business.slug)) }}
    {% endcall %}
    {% if selection.location.is_mobile %}
    {{ parts.fact("location", "At your address", selection.location.zone and selection.location.zone.name) }}
    {% elif selection.has_location_step %}
    {{ parts.fact("location", "In studio", "You get the address once you’re confirmed.") }}
    {% endif %}
    <div class="stack-tight">{{ parts.price_rows(business, selection.prices) }}</div>
    {% if not card_amounts %}{{ parts.payment_fact(business, selection.prices) }}{% endif %}
  </div>
  <div class="stack">
    {{ ui.field("name", "Full name", details.name, field_errors.get("name"), required=true, autocomplete="name", autocapitalize="words", maxlength=200) }}
    {{ ui.field("email", "Email", details.email, field_errors.get("email"), type="email", required=true, autocomplete="email", maxlength=254) }}
    {{ ui.field("phone", "Phone", details.phone, field_errors.get("phone"), type="tel", optional=true, autocomplete="tel", maxlength=200) }}
    {% if selection.location.is_mobile %}
    {{ ui.field("address", "Address", details.address, field_errors.get("address"), type="textarea", required=true, autocomplete="street-address", maxlength=max_address_length, placeholder="Street, apartment or room, and town") }}
    {% endif %}
    {{ ui.field("message", "Message", details.message, field_errors.get("message"), type="textarea", optional=true, maxlength=max_message_length, placeholder="The occasion, or the look you have in mind") }}
    {% for form in intake_forms %}
    <h2 dir="auto">{{ form.template.title }}</h2>
    {{ forms.form_fields(form.template.fields, form.answers, field_errors, form.prefix) }}
    {% if loop.last %}{{ forms.privacy_note(business) }}{% endif %}
    {% endfor %}
    {% if card_amounts %}
    {{ checkout.portion_options(business, card_amounts, details.portion if details.portion in card_amounts else card_amounts | first) }}
    {{ checkout.security_note() }}
    {% endif %}
    <div class="card list">
      {% call parts.disclosure("Read the policies") %}{{ parts.policy_list(policies) }}{% endcall %}
    </div>
    {{ ui.checkbox("accepted_policy_hash", "I have read and accept the policies.", details.accepted_policy_hash == policy_hash, field_errors.get("policies_accepted"), value=policy_hash, required=true) }}
    {{ ui.retry_alert() }}
  </div>
</form>
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}
{% if selection.preview_token %}<p class="footer-summary small muted">This is a preview, so nothing can be booked.</p>{% endif %}
{{ ui.button(submit_label, form="details", disabled=submit_disabled) }}
{% endcall %}
{% endblock %}
