{% extends "book/step.html" %}
{% set step_number = 2 %}
{% set back_url = selection.build_url("book.show_services") %}

{% macro option(location, title, subtitle) %}
<label class="choice service">
  <input class="choice-input" type="radio" name="location" value="{{ location.key }}" required{% if location.key == checked_key or selection.locations | length == 1 %} checked{% endif %}>
  <span class="row row-wrap">
    <span class="service-text">
      <strong>{{ title }}</strong>
      {% if subtitle %}<span class="small muted">{{ subtitle }}</span>{% endif %}
    </span>
    {% if location.fee_cents %}
    <span class="amount">+{{ location.fee_cents | price(business) }}</span>
    {% else %}
    <span class="small muted">No fee</span>
    {% endif %}
  </span>
</label>
{% endmacro %}

{% block title %}Choose a place{% endblock %}

{% block content %}
{{ ui.page_title("Where would you like it?", selection.services | join(", ", "name")) }}
{% if error %}{{ ui.alert(error) }}{% endif %}
<form id="locations" class="stack" action="{{ url_for('book.show_times', slug=business.slug) }}" method="{{ form_method }}">
  {{ parts.hidden_inputs(hidden_fields) }}
  {% for location in selection.locations if not location.is_mobile %}
  <div class="card list">{{ option(location, "In studio", "You get the address once you’re confirmed.") }}</div>
  {% endfor %}
  <section class="stack-tight">
    <h2 id="zones-title" class="row section-header">At your address</h2>
    <div class="card list" role="group" aria-labelledby="zones-title">
      {% for location in selection.locations if location.zone %}
      {{ option(location, location.zone.name, location.zone.description) }}
      {% endfor %}
    </div>
  </section>
</form>
{% if business.travel_policy | trim %}
<div class="card policy">
  <h3>Travel</h3>
  <p class="muted prose">{{ business.travel_policy | trim }}</p>
</div>
{% endif %}
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}{{ ui.button("See times", trailing_icon="arrow-right", form="locations") }}{% endcall %}
{% endblock %}
