{% extends "pdf/base.html" %}

{% block title %}{{ view.title }}{% endblock %}
{% block style %}.time { width: 130pt; }{% endblock %}

{% block content %}
<h1>{{ view.title }}</h1>
<p class="muted">{{ view.ready_by | date(business, "full") }} · {{ business | zone_name }}</p>
<div class="panel">
  <table>
    <tr>
      <td><p class="overline">Everyone ready by</p><strong>{{ view.ready_by | time(business) }}</strong></td>
      {% if view.ceremony_at %}
      <td><p class="overline">Ceremony</p>{{ view.ceremony_at | time(business) }}</td>
      {% endif %}
      <td><p class="overline">Where</p><p class="prose">{{ view.location }}</p></td>
    </tr>
  </table>
</div>
{% if view.is_cancelled %}
<p class="section"><strong>This booking was cancelled.</strong></p>
{% elif view.delay_min %}
<p class="section"><strong>Running {{ view.delay_min | duration }} late: finishing at {{ view.finish_at | time(business) }}.</strong></p>
{% endif %}
<table class="ruled section">
  <thead><tr><th class="time">Time</th><th>Who</th><th></th></tr></thead>
  {% for row in view.rows %}
  <tr{% if not row.is_person %} class="muted"{% endif %}>
    <td>{{ row.start_at | time_range(row.end_at, business) }}</td>
    <td>{% if row.is_person %}<strong>{{ row.label }}</strong>{% else %}{{ row.label }}{% endif %}</td>
    <td class="muted">{{ row.detail }}</td>
  </tr>
  {% endfor %}
</table>
{% endblock %}
