{# Parts of a quote or an invoice. `view` is a DocumentView; they need pay.css. #}
{% import "components.html" as ui %}

{% macro line_items_and_totals(view) %}
<ul class="card list">
  {% for line in view.lines %}
  <li class="row row-wrap">
    <div><strong dir="auto">{{ line.description }}</strong><p class="small muted">{{ line.qty }} × {{ line.unit_price }}</p></div>
    <strong>{{ line.amount }}</strong>
  </li>
  {% endfor %}
</ul>
<section class="totals" aria-label="Totals">
  <div class="stack-tight totals-rows">
    {% for row in view.total_rows %}
    {{ ui.summary_row(row.label, row.value, row.variant) }}
    {% endfor %}
  </div>
  <div class="totals-headline">
    <p class="row"><strong>{{ view.headline.label }}</strong><span class="totals-amount">{{ view.headline.value }}</span></p>
    {% if view.deposit_note %}
    <p class="small muted">{{ view.deposit_note }}</p>
    {% endif %}
  </div>
</section>
{% endmacro %}

{% macro text_card(title, text) %}
<section class="card stack-tight">
  <h2>{{ title }}</h2>
  <p class="prose" dir="auto">{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

{% macro party(label, party) %}
<div>
  <p class="overline">{{ label }}</p>
  <p><strong>{{ party.name }}</strong></p>
  {% for line in party.detail_lines %}
  <p class="prose small muted">{{ line }}</p>
  {% endfor %}
</div>
{% endmacro %}

{# A button elsewhere on the page submits the first form with form="accept". #}
{% macro quote_answer_forms(accept_url, decline_url, business_name, max_reason_length) %}
<form id="accept" method="post" action="{{ accept_url }}">{{ ui.retry_alert() }}</form>
<details class="decline">
  <summary class="button button-ghost">Decline this quote</summary>
  <form class="card stack" method="post" action="{{ decline_url }}">
    {{ ui.field("reason", "Message to " ~ business_name, type="textarea", optional=true, maxlength=max_reason_length) }}
    {{ ui.retry_alert() }}
    {{ ui.button("Decline quote", variant="outline") }}
  </form>
</details>
{% endmacro %}
