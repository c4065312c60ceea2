{% extends "pdf/base.html" %}
{% import "sign/parts.html" as forms %}
{% block title %}{{ document.title }}{% endblock %}
{% block business_name %}{{ document.business_name }}{% endblock %}
{% block style %}
.signature-panel { break-inside: avoid; }
.signature { margin-bottom: 8pt; font-size: 20pt; font-style: italic; }
.evidence td { padding: 2pt 0; font-size: 8pt; }
.evidence .muted { width: 100pt; }
{% endblock %}

{% block content %}
<h1>{{ document.title }}</h1>
<p class="muted">Prepared for {{ document.client_name }} · {{ document.sent_at | date(business) }}</p>
{% for section in document.sections %}
{% if section.heading %}<h2>{{ section.number }}. {{ section.heading }}</h2>{% endif %}
<p class="prose{{ '' if section.heading else ' section' }}">{{ forms.spans(section) | trim }}</p>
{% endfor %}
<div class="panel signature-panel">
  {% if evidence %}
  <p class="overline">Signed by</p>
  <p class="serif signature">{{ document.signature_name }}</p>
  <table class="evidence">
    {% for label, value in evidence %}
    <tr><td class="muted">{{ label }}</td><td>{{ value }}</td></tr>
    {% endfor %}
  </table>
  {% else %}
  <p class="muted">Not signed yet.</p>
  {% endif %}
</div>
{% endblock %}
