{% extends "pdf/base.html" %}

{% block title %}{{ title }}{% endblock %}
{% block style %}
  .new-page { break-before: page; }
  .chart { width: 190pt; }
  .chart img { width: 176pt; height: 229pt; border: 0.5pt solid #e9e2d8; border-radius: 10pt; }
  .fact { margin-bottom: 10pt; }
  .area { width: 70pt; }
  .color { width: 20pt; }
  .swatch { width: 12pt; height: 12pt; border: 0.5pt solid #e9e2d8; border-radius: 50%; }
  .photo { display: inline-block; width: 19%; }
  .photo img { width: 86pt; height: 108pt; border-radius: 6pt; object-fit: cover; }
{% endblock %}

{% macro fact(label, value) %}
{% if value %}<div class="fact"><p class="overline">{{ label }}</p><strong>{{ value }}</strong></div>{% endif %}
{% endmacro %}

{% macro heading(look) %}
{{- look.character or look.person_name }}{% if look.title %}, {{ look.title }}{% endif -%}
{% endmacro %}

{% block content %}
{% set has_index = sheets | length != 1 %}
{% if has_index %}
<h1>{{ title }}</h1>
<table class="ruled section">
  <thead><tr><th style="width: 40%">Character</th><th style="width: 10%">Look</th><th>Scenes</th><th>Story day</th><th>Date</th></tr></thead>
  {% for sheet in sheets %}
  <tr>
    <td><strong>{{ heading(sheet.look) }}</strong></td>
    <td>{{ sheet.look.look_number }}</td>
    <td>{{ sheet.look.scenes | join(", ") }}</td>
    <td>{{ sheet.look.story_day }}</td>
    <td>{{ sheet.look.visit_at | date(business, "medium") }}</td>
  </tr>
  {% else %}
  <tr><td colspan="5" class="muted">No looks have been recorded yet.</td></tr>
  {% endfor %}
</table>
{% endif %}

{% for sheet in sheets %}
{% set look = sheet.look %}
<h1{% if has_index %} class="new-page"{% endif %}>{{ heading(look) }}</h1>
<p class="muted">{{ look.visit_at | date(business, "full") }}</p>
<table class="section">
  <tr>
    <td class="chart"><img src="{{ sheet.chart_uri }}" alt="Face chart"></td>
    <td>
      {{ fact("Performer", look.character and look.person_name) }}
      {{ fact("Look number", look.look_number) }}
      {{ fact("Scenes", look.scenes | join(", ")) }}
      {{ fact("Story day", look.story_day) }}
    </td>
  </tr>
</table>
{% if sheet.photo_uri_by_angle %}
<div class="section">
  {% for angle, uri in sheet.photo_uri_by_angle.items() %}
  <div class="photo"><p class="overline">{{ angle }}</p><img src="{{ uri }}" alt=""></div>
  {% endfor %}
</div>
{% endif %}
{% if sheet.products %}
<table class="ruled section">
  <thead><tr><th class="area">Area</th><th>Product</th><th>Shade</th><th class="color"></th></tr></thead>
  {% for product in sheet.products %}
  <tr>
    <td><strong>{{ product.area | capitalize }}</strong></td>
    <td>{{ product.brand }} {{ product.name }}</td>
    <td>{{ product.shade }}</td>
    <td>{% if product.color %}<div class="swatch" style="background: {{ product.color }}"></div>{% endif %}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% if look.continuity_notes %}
<h2>Continuity notes</h2>
<p class="prose">{{ look.continuity_notes }}</p>
{% endif %}
{% endfor %}
{% endblock %}
