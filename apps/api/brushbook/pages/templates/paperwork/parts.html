{% import "components.html" as ui %}

{% macro checklist(link, steps) %}
{% set done_labels = {"quote": "Accepted", "contract": "Signed", "form": "Sent", "deposit": "Paid"} %}
<ul class="card list" aria-label="Your paperwork">
  {% for step in steps %}
  <li class="row">
    <span class="step-mark {{ 'tone-success' if step.is_done else 'tone-warning' }}">{{ ui.icon("check" if step.is_done else "clock") }}</span>
    <strong class="step-label">{{ step.label }}</strong>
    <span class="small muted">{{ done_labels[step.kind] if step.is_done else "To do" }}</span>
  </li>
  {% endfor %}
</ul>
{{ contract_download(link) }}
{% endmacro %}

{% macro contract_download(link) %}
{% if link.contract and link.contract.is_complete %}
{{ ui.button("Download signed agreement", href=url_for("paperwork.download_contract", token=link.public_token), variant="outline", icon="download") }}
{% endif %}
{% endmacro %}
