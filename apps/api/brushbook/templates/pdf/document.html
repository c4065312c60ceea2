{% extends "pdf/base.html" %}
{% macro party_details(party) %}
<p><strong>{{ party.name }}</strong></p>
{% for line in party.detail_lines %}
<p class="prose">{{ line }}</p>
{% endfor %}
{% endmacro %}
{% block title %}{{ view.title }} · {{ view.issuer.name }}{% endblock %}
{% block business_name %}{{ view.issuer.name }}{% endblock %}
{% block style %}
    .party { padding-right: 14pt; }
    .facts td { padding-bottom: 2pt; }
    .stamp { margin-left: 8pt; padding: 2pt 8pt; border: 1pt solid; border-radius: 10pt; font: 600 9pt Text, sans-serif; vertical-align: 5pt; }
    .totals { width: 58%; margin: 10pt 0 0 42%; break-inside: avoid; }
    .totals td { padding: 2.5pt 0; }
    .totals .total td { padding-top: 6pt; border-top: 0.5pt solid #e9e2d8; font-weight: 600; }
    .headline { margin-top: 6pt; padding: 6pt 10pt; border-radius: 8pt; background: #f7eedb; }
    .headline td { vertical-align: middle; }
    .headline .serif { font-size: 16pt; }
{% endblock %}
{% block content %}
<h1>{{ view.title }}{% if view.stamp %} <span class="stamp">{{ view.stamp }}</span>{% endif %}</h1>
<table class="section">
  <tr>
    <td class="party"><p class="overline">From</p>{{ party_details(view.issuer) }}</td>
    <td class="party"><p class="overline">{{ view.recipient_label }}</p>{{ party_details(view.recipient) }}</td>
    <td>
      <p class="overline">Details</p>
      <table class="facts">
        {% for row in view.fact_rows %}
        <tr><td class="muted" style="width: 42%">{{ row.label }}</td><td class="number">{{ row.value }}</td></tr>
        {% endfor %}
      </table>
    </td>
  </tr>
</table>
<table class="section ruled">
  <thead>
    <tr>
      <th style="width: 48%">Description</th>
      <th class="number" style="width: 10%">Qty</th>
      <th class="number">Unit price</th>
      <th class="number">Amount ({{ view.currency }})</th>
    </tr>
  </thead>
  <tbody>
    {% for line in view.lines %}
    <tr>
      <td style="padding-right: 8pt">{{ line.description }}</td>
      <td class="number">{{ line.qty }}</td>
      <td class="number">{{ line.unit_price }}</td>
      <td class="number">{{ line.amount }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
<div class="totals">
  <table>
    {% for row in view.total_rows %}
    <tr class="{{ row.variant }}"><td style="width: 62%">{{ row.label }}</td><td class="number">{{ row.value }}</td></tr>
    {% endfor %}
  </table>
  <div class="headline">
    <table>
      <tr><td style="width: 35%"><strong>{{ view.headline.label }}</strong></td><td class="number serif">{{ view.headline.value }}</td></tr>
    </table>
  </div>
  {% if view.deposit_note %}
  <p class="number muted" style="margin-top: 6pt">{{ view.deposit_note }}</p>
  {% endif %}
</div>
{% if view.payment_instructions %}
<div class="panel">
  <p class="overline">How to pay</p>
  <p class="prose">{{ view.payment_instructions }}</p>
  <p class="muted">Please quote {{ view.number }} with your payment.</p>
</div>
{% endif %}
{% if view.notes %}
<div class="section">
  <p class="overline">Notes</p>
  <p class="prose">{{ view.notes }}</p>
</div>
{% endif %}
{% endblock %}
