{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}{{ view.title }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ get_static_url('timeline.css') }}">
<script defer src="{{ get_static_url('timeline.js') }}"></script>
{% endblock %}
{% block header_trailing %}{{ ui.badge("Cancelled", "danger") if view.is_cancelled else ui.badge("Live", "success") }}{% endblock %}

{% block content %}
{{ ui.page_title(view.title, view.ready_by | date(business, "full")) }}
{% if view.is_cancelled %}
{{ ui.alert("This booking was cancelled, so these times no longer apply.", "warning") }}
{% elif view.delay_min %}
{{ ui.alert("The times below are updated. Everyone will be ready by " ~ view.finish_at | time(business) ~ ".", "warning", "Running " ~ view.delay_min | duration ~ " late.", "clock") }}
{% endif %}
<section class="card stack-tight">
  <p class="overline">Everyone ready by</p>
  <p class="ready-by"><time datetime="{{ view.finish_at.isoformat() }}">{{ view.finish_at | time(business) }}</time>{% if view.ceremony_at %} <span class="small muted">Ceremony at {{ view.ceremony_at | time(business) }}</span>{% endif %}</p>
  <p class="prose muted" dir="auto">{{ view.location }}</p>
</section>
<ol class="card list timeline">
  {% for row in view.rows %}
  <li class="timeline-row{% if not row.is_person %} muted{% endif %}">
    <p class="timeline-time"><strong>{{ row.start_at | time(business) }}</strong><span class="small muted">to {{ row.end_at | time(business) }}</span></p>
    <p class="timeline-label" dir="auto">{% if row.is_person %}<strong>{{ row.label }}</strong>{% else %}{{ row.label }}{% endif %}<span class="small muted">{{ row.detail }}</span></p>
    {% if row.is_finished %}{{ ui.badge("Ready", "success") }}{% endif %}
  </li>
  {% endfor %}
</ol>
{{ ui.button("Download PDF", href=url_for(".download_timeline", token=token), variant="outline", icon="download") }}
<p class="note">{{ ui.icon("clock") }}This page follows any change to the plan. Times are in {{ business | zone_name }}.</p>
{% endblock %}
