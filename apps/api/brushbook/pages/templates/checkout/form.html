{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "booking_parts.html" as booking_parts %}
{% import "checkout/parts.html" as parts %}
{% set tip = form.get("tip", "") %}

{% macro tip_option(value, label, detail=none) %}
<label class="tip-option">
  <input type="radio" name="tip" value="{{ value }}"{{ " checked" if value == tip }}>
  <span>{{ label }}{% if detail %} <small>{{ detail }}</small>{% endif %}</span>
</label>
{% endmacro %}

{% block title %}Pay by card{% endblock %}
{% block head %}{{ parts.stylesheet() }}{% endblock %}
{% block header_leading %}{{ booking_parts.back_link(origin.path) }}{% endblock %}

{% block content %}
{{ ui.page_title("Pay by card", "For your booking on " ~ booking.start_at | date(business, "weekday_long") if booking else document.title) }}
{% if error %}{{ ui.alert(error) }}{% endif %}
{% if booking and booking.is_awaiting_checkout %}
{{ ui.alert("Your time is held until " ~ booking.checkout_expires_at | time(business) ~ " " ~ business | zone_name ~ ".", "warning", icon="clock") }}
{% endif %}
<form id="checkout" class="stack" method="post" action="{{ origin.path }}/checkout">
  {{ parts.portion_options(business, amounts, portion, currency) }}
  <fieldset class="options tips">
    <legend><h2>Add a tip?</h2></legend>
    <div class="tip-options">
      {% for percent, cents in tips.items() %}
      {{ tip_option(percent, percent ~ "%", cents | money(business, currency)) }}
      {% endfor %}
      {{ tip_option("", "No tip") }}
      {{ tip_option("other", "Other amount") }}
    </div>
    <div class="tip-amount">
      {{ ui.field("tip_amount", "Tip in " ~ currency, form.get("tip_amount", ""), tip_error, inputmode="decimal", autocomplete="off", maxlength=12) }}
    </div>
  </fieldset>
  {{ ui.retry_alert() }}
</form>
{{ parts.security_note() }}
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}{{ ui.button("Continue to payment", trailing_icon="arrow-right", form="checkout") }}{% endcall %}
{% endblock %}
