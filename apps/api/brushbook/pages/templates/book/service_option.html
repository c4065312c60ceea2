{% import "components.html" as ui %}
{% set LOCATION_TEXTS = {"studio": " · In studio", "mobile": " · At your address", "both": ""} %}

{% macro deposit_text(business, service) -%}
{% if service.price_type == "quote" %}
{%- elif service.deposit_type == "percent" %} · {{ service.deposit_value }}% deposit
{%- elif service.deposit_type == "fixed" %} · {{ service.deposit_value | price(business) }} deposit
{%- elif service.deposit_type == "full" %} · Paid in advance
{%- endif %}
{%- endmacro %}

{% macro service_option(business, service, is_checked) %}
<label class="choice service">
  <input class="choice-input" type="checkbox" name="service_id" value="{{ service.id }}"{% if is_checked %} checked{% endif %}>
  <span class="row row-wrap">
    <span class="service-text">
      <strong>{{ service.name }}</strong>
      <span class="small muted">{{ service.duration_min | duration }}{{ deposit_text(business, service) }}{{ LOCATION_TEXTS[service.offered_at] }}</span>
    </span>
    {% if service.price_type == "quote" %}
    {{ ui.badge("By quote", "accent") }}
    {% else %}
    <span class="amount">{{ "+" if service.is_add_on else "" }}{{ service.price_cents | price(business) }}</span>
    {% endif %}
  </span>
  {% if service.description %}
  <span class="service-description small muted prose">{{ service.description }}</span>
  {% endif %}
</label>
{% endmacro %}
