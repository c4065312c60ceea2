{# Parts of a contract and of a form. They need `stylesheet()` in the head. #}
{% import "components.html" as ui %}

{% macro stylesheet() %}
<link rel="stylesheet" href="{{ get_static_url('sign.css') }}">
{% endmacro %}

{% macro spans(section) %}
{% for span in section.spans %}{% if span.kind == "value" %}<strong>{{ span.text }}</strong>{% else %}{{ span.text }}{% endif %}{% endfor %}
{% endmacro %}

{% macro sections(document) %}
<article class="card stack">
  {% for section in document.sections %}
  <section class="clause">
    {% if section.heading %}<span class="clause-number">{{ section.number }}</span>{% endif %}
    <div>
      {% if section.heading %}<h2 dir="auto">{{ section.heading }}</h2>{% endif %}
      <p class="prose" dir="auto">{{ spans(section) | trim }}</p>
    </div>
  </section>
  {% endfor %}
</article>
{% endmacro %}

{# `answers` comes from `form_inputs.read_answers`, and `errors` from `InvalidAnswersError`, with the same `prefix`. #}
{% macro form_fields(fields, answers, errors, prefix="") %}
{% for field in fields %}
{% set name = prefix ~ field.id %}
{% set answer = answers[field.id] %}
{% if field.type == "checkbox" %}
{{ ui.checkbox(name, field.label, answer, errors.get(name), required=field.required) }}
{% elif field.type == "choice" %}
{{ choice_group(name, field, answer if field.multiple else [answer], errors.get(name)) }}
{% elif field.type == "date" %}
{{ ui.field(name, field.label, answer, errors.get(name), type="date", required=field.required, optional=not field.required) }}
{% else %}
<div class="short-answer">
  {{ ui.field(name, field.label, answer, errors.get(name), type="textarea", required=field.required, optional=not field.required, maxlength=2000, rows=2, dir="auto") }}
</div>
{% endif %}
{% endfor %}
{% endmacro %}

{% macro choice_group(name, field, chosen_options, error) %}
<fieldset class="field"{% if error %} aria-describedby="{{ name }}-error"{% endif %}>
  <legend class="field-label">{{ field.label }}{% if not field.required %} <span class="muted">(optional)</span>{% endif %}</legend>
  <div class="card options">
    {% for option in field.options %}
    {{ ui.checkbox(name, option, option in chosen_options, value=option, type="checkbox" if field.multiple else "radio", required=field.required and not field.multiple) }}
    {% endfor %}
  </div>
  {{ ui.field_error(name, error) }}
</fieldset>
{% endmacro %}

{% macro privacy_note(business) %}
<p class="note">{{ ui.icon("lock") }}Only {{ business.name }} sees your answers.</p>
{% endmacro %}
