{# Extra keyword arguments of a control become its HTML attributes; `none` omits one. #}
{% import "icons.html" as icons %}

{% macro icon(name) %}{{ icons.icon(name) }}{% endmacro %}

{# A submit button, or a link when `href` is given. `variant`: primary, outline, tonal, ghost or destructive. #}
{% macro button(label, href=none, variant="primary", icon=none, trailing_icon=none, size="regular") %}
{% set tag = "a" if href else "button" %}
<{{ tag }} class="button button-{{ variant }} button-{{ size }}"{{ dict(kwargs, href=href) | xmlattr }}>
  {%- if icon %}{{ icons.icon(icon) }}{% endif %}<span>{{ label }}</span>
  {%- if trailing_icon %}{{ icons.icon(trailing_icon) }}{% endif -%}
</{{ tag }}>
{% endmacro %}

{% macro field_error(name, error) %}
{% if error %}
<p class="field-error" id="{{ name }}-error">{{ icons.icon("alert") }}{{ error }}</p>
{% endif %}
{% endmacro %}

{# A labelled input. `type` is an input type or "textarea". #}
{% macro field(name, label, value="", error=none, type="text", hint=none, required=false, optional=false) %}
{% set attributes = dict(kwargs, id=name, name=name, required="" if required else none, **{
  "aria-invalid": "true" if error else none,
  "aria-describedby": name ~ "-error" if error else name ~ "-hint" if hint else none,
}) %}
<div class="field">
  <label class="field-label" for="{{ name }}">{{ label }}{% if optional %} <span class="muted">(optional)</span>{% endif %}</label>
  {% if type == "textarea" %}
  <textarea class="input"{{ attributes | xmlattr }}>{{ value }}</textarea>
  {% else %}
  <input class="input" type="{{ type }}" value="{{ value }}"{{ attributes | xmlattr }}>
  {% endif %}
  {% if hint and not error %}
  <p class="small muted" id="{{ name }}-hint">{{ hint }}</p>
  {% endif %}
  {{ field_error(name, error) }}
</div>
{% endmacro %}

{# A checkbox, or with type="radio" one option of a group. #}
{% macro checkbox(name, label, checked=false, error=none, value="on", type="checkbox", required=false) %}
{% set attributes = dict(kwargs, checked="" if checked else none, required="" if required else none, **{
  "aria-invalid": "true" if error else none,
  "aria-describedby": name ~ "-error" if error else none,
}) %}
<div class="field">
  <label class="choice">
    <input class="choice-input" type="{{ type }}" name="{{ name }}" value="{{ value }}"{{ attributes | xmlattr }}>
    <span>{{ label }}</span>
  </label>
  {{ field_error(name, error) }}
</div>
{% endmacro %}

{# `tone`: success, warning, danger, info, neutral, brand or accent. #}
{% macro badge(label, tone="neutral") %}
<span class="badge tone-{{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro alert(message, tone="danger", title=none, icon=none) %}
<div class="alert tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}" tabindex="-1">
  {{ icons.icon(icon or {"danger": "alert", "success": "check"}.get(tone, "info")) }}
  <p>{% if title %}<strong>{{ title }}</strong> {% endif %}{{ message }}</p>
</div>
{% endmacro %}

{# Inside a form, makes forms.js send it in the background and show this message if that fails. #}
{% macro retry_alert() %}
<div data-retry-alert hidden>
  {{ alert("Check your connection, wait a moment and try again. What you entered is still here, and it won’t be sent twice.", title="That didn’t go through.") }}
</div>
{% endmacro %}

{# The attribute that gives an h1 a smaller size on a phone when its text is long. #}
{% macro title_class(text) %}{% if text | length > 32 %} class="long-title"{% endif %}{% endmacro %}

{% macro page_title(title, subtitle=none) %}
<div class="page-title">
  <h1{{ title_class(title) }}>{{ title }}</h1>
  {% if subtitle %}
  <p class="muted">{{ subtitle }}</p>
  {% endif %}
</div>
{% endmacro %}

{# A centred outcome: done, cancelled, not found. #}
{% macro outcome(icon, title, message, tone="brand") %}
<div class="outcome">
  <span class="outcome-icon tone-{{ tone }}">{{ icons.icon(icon) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</div>
{% endmacro %}

{% macro summary_row(label, value, variant="regular") %}
<div class="summary-row summary-row-{{ variant }}"><span>{{ label }}</span><span>{{ value }}</span></div>
{% endmacro %}

{# Call it in the `footer` block. Its button names its form with the `form` attribute. #}
{% macro sticky_footer() %}
<div class="sticky-footer"><div class="container sticky-footer-content">{{ caller() }}</div></div>
{% endmacro %}
