{# Parts that the booking steps and the manage pages share. #}
{% import "components.html" as ui %}

{% macro stylesheet() %}
<link rel="stylesheet" href="{{ get_static_url('booking.css') }}">
<script defer src="{{ get_static_url('booking.js') }}"></script>
{% endmacro %}

{% macro hidden_inputs(fields) %}
{% for name, value in fields %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
{% endmacro %}

{% macro back_link(href) %}
<a class="header-button" href="{{ href }}" aria-label="Back">{{ ui.icon("chevron-left") }}</a>
{% endmacro %}

{% macro fact(icon, title, subtitle=none) %}
<div class="fact">
  <span class="fact-icon tone-accent">{{ ui.icon(icon) }}</span>
  <div class="fact-text">
    <strong class="prose">{{ title }}</strong>
    {% if subtitle %}
    <p class="small muted prose">{{ subtitle }}</p>
    {% endif %}
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro price_rows(business, prices) %}
{% for line in prices.lines %}
{{ ui.summary_row(line.name, "By quote" if line.price_cents is none else line.price_cents | money(business)) }}
{% endfor %}
{% if not prices.needs_quote %}
{% if prices.tax_cents %}{{ ui.summary_row("Tax", prices.tax_cents | money(business), "muted") }}{% endif %}
{{ ui.summary_row("Total", prices.total_cents | money(business), "total") }}
{% endif %}
{% endmacro %}

{% macro payment_fact(business, prices, can_pay_by_card=false) %}
{% if prices.paid_cents and prices.paid_cents >= prices.total_cents and not prices.needs_quote %}
{{ fact("card", prices.paid_cents | money(business) ~ " paid", "Thank you.") }}
{% elif prices.paid_cents %}
{{ fact("card", prices.paid_cents | money(business) ~ " paid", "Pay the rest here or at your appointment." if can_pay_by_card else "Pay any balance at your appointment.") }}
{% elif can_pay_by_card %}
{{ fact("card", "Nothing paid yet", "You can pay by card on this page.") }}
{% elif prices.needs_quote %}
{{ fact("document", "Priced by quote", business.name ~ " gives you the price in a quote. Nothing is charged on this page.") }}
{% elif prices.deposit_cents %}
{{ fact("card", "Pay at appointment", "Nothing is charged online. " ~ business.name ~ " may ask for a " ~ prices.deposit_cents | money(business) ~ " deposit beforehand.") }}
{% else %}
{{ fact("card", "Pay at appointment", "Nothing is charged online.") }}
{% endif %}
{% endmacro %}

{% macro disclosure(title) %}
<details class="disclosure">
  <summary>{{ title }}{{ ui.icon("chevron-down") }}</summary>
  {{ caller() }}
</details>
{% endmacro %}

{% macro policy_list(policies) %}
{% for policy in policies %}
<div class="policy">
  <h3>{{ policy.title }}</h3>
  <p class="muted prose">{{ policy.text | trim }}</p>
</div>
{% endfor %}
{% endmacro %}

{% macro contact_links(business) %}
{% if business.contact_email or business.phone %}
<div class="button-row">
  {% if business.contact_email %}
  {{ ui.button("Email", href="mailto:" ~ business.contact_email, variant="outline", icon="mail", size="small") }}
  {% endif %}
  {% if business.phone %}
  {{ ui.button("Call", href="tel:" ~ business.phone, variant="outline", icon="phone", size="small") }}
  {% endif %}
</div>
{% endif %}
{% endmacro %}
