{# `amounts` maps "deposit" and "balance" to what can be paid by card. #}
{% import "components.html" as ui %}

{% macro stylesheet() %}<link rel="stylesheet" href="{{ get_static_url('checkout.css') }}">{% endmacro %}

{% macro portion_options(business, amounts, selected, currency=none) %}
<fieldset class="card list options">
  <legend class="visually-hidden">Amount to pay now</legend>
  {% for portion, cents in amounts.items() %}
  <label class="choice portion">
    <input class="choice-input" type="radio" name="portion" value="{{ portion }}"{{ " checked" if portion == selected }}>
    <span class="portion-text">
      {% if portion == "deposit" %}
      <strong>Pay the deposit</strong>
      {% if "balance" in amounts %}<span class="small muted">{{ (amounts.balance - cents) | money(business, currency) }} to pay later</span>{% endif %}
      {% else %}
      <strong>{{ "Pay in full" if amounts | length > 1 else "Amount due" }}</strong>
      <span class="small muted">Nothing to pay later</span>
      {% endif %}
    </span>
    <span class="portion-amount">{{ cents | money(business, currency) }}</span>
  </label>
  {% endfor %}
</fieldset>
{% endmacro %}

{% macro pay_button(business, amounts, href, currency=none, variant="primary") %}
{% set label = "Pay " ~ amounts.deposit | money(business, currency) ~ " deposit" if "deposit" in amounts else "Pay " ~ amounts.balance | money(business, currency) ~ " by card" %}
{{ ui.button(label, href=href, icon="card", variant=variant) }}
{% endmacro %}

{% macro security_note() %}
<p class="note">{{ ui.icon("lock") }}You enter your card on Stripe’s secure page.</p>
{% endmacro %}
