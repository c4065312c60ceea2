{# The month is a form whose buttons reload the page with `date`; the times are radio buttons of the caller's form. #}
{% import "components.html" as ui %}
{% import "booking_parts.html" as parts %}

{% macro month_button(label, icon, month) %}
<button class="month-button" name="date" value="{{ month or '' }}" aria-label="{{ label }}"{% if not month %} disabled{% endif %}>{{ ui.icon(icon) }}</button>
{% endmacro %}

{% macro month_form(business, picker, action, method="get", hidden_fields=()) %}
<form id="month" class="card month" action="{{ action }}" method="{{ method }}">
  {{ parts.hidden_inputs(hidden_fields) }}
  <div class="month-header">
    <h2>{{ picker.shown_date | date(business, "month_year") }}</h2>
    {{ month_button("Previous month", "chevron-left", picker.previous_month) }}
    {{ month_button("Next month", "chevron-right", picker.next_month) }}
  </div>
  <div class="month-grid">
    {% for name in picker.weekday_names %}
    <span class="weekday" aria-hidden="true">{{ name }}</span>
    {% endfor %}
    {% for day in picker.month_dates %}
    {% set today_class = " day-today" if day == picker.today else "" %}
    {% if day.month != picker.shown_date.month %}
    <span></span>
    {% elif day in picker.open_dates %}
    <button class="day day-open{{ today_class }}" name="date" value="{{ day }}" aria-label="{{ day | date(business, 'weekday_long') }}" aria-pressed="{{ (day == picker.shown_date) | lower }}">{{ day.day }}</button>
    {% else %}
    <span class="day{{ today_class }}" aria-hidden="true">{{ day.day }}</span>
    {% endif %}
    {% endfor %}
  </div>
</form>
{% endmacro %}

{% macro time_options(business, picker) %}
{% if picker.options_by_period %}
{% set day_text = picker.shown_date | date(business, "weekday") %}
<div class="row day-heading">
  <h2>{{ picker.shown_date | date(business, "weekday_long") }}</h2>
  <p class="small muted">{{ business | zone_name }}</p>
</div>
{% for period, options in picker.options_by_period.items() %}
<fieldset>
  <legend class="{{ 'overline period' if loop.length > 1 else 'visually-hidden' }}">{{ period }}</legend>
  <div class="time-grid">
    {% for option in options %}
    <label class="time-option"><input type="radio" name="start_at" value="{{ option.value }}" data-summary="{{ day_text }}, {{ option.label }}" required><span>{{ option.label }}</span></label>
    {% endfor %}
  </div>
</fieldset>
{% endfor %}
{% elif picker.next_open_date %}
<div class="card stack empty-month">
  <h2>No free times in {{ picker.shown_date | date(business, "month_year") }}</h2>
  {{ ui.button("Next free day: " ~ picker.next_open_date | date(business, "weekday"), variant="tonal", form="month", name="date", value=picker.next_open_date) }}
</div>
{% else %}
<div class="card stack empty-month">
  <h2>No {{ "later " if picker.previous_month else "" }}times are free</h2>
  <p class="muted">{{ "Try an earlier month, or ask" if picker.previous_month else "Ask" }} {{ business.name }} about other dates.</p>
  {{ parts.contact_links(business) }}
</div>
{% endif %}
{% endmacro %}

{% macro footer(business, picker, label, detail) %}
{% if picker.options_by_period %}
{% call ui.sticky_footer() %}
<p class="footer-summary">
  <strong data-time-summary>{{ picker.shown_date | date(business, "weekday") }}</strong>
  <span class="small muted">{{ detail }}</span>
</p>
{{ ui.button(label, form="times") }}
{% endcall %}
{% endif %}
{% endmacro %}
