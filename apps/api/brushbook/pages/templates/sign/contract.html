{% extends "sign/page.html" %}

{% block title %}{{ document.title }}{% endblock %}
{% block status_badge %}{{ ui.badge("Signed", "success") if document.is_complete else ui.badge("To sign", "warning") }}{% endblock %}

{% block content %}
{{ ui.page_title(document.title, "Prepared for " ~ document.client_name ~ " · " ~ document.sent_at | date(business)) }}
{% if document.is_complete %}
{{ ui.alert("This agreement can no longer be changed.", "success", "Signed, thank you.") }}
{% endif %}
{{ forms.sections(document) }}
{% if document.is_complete %}
<section class="card stack-tight" aria-label="Signature">
  <p class="overline">Signed by</p>
  <p class="signature" dir="auto">{{ document.signature_name }}</p>
  <p class="small muted">{{ document.signed_at | datetime(business) }} ({{ business | zone_name }})</p>
</section>
{{ ui.button("Download signed copy", href=url_for("sign.download_contract", token=document.public_token), variant="outline", icon="download") }}
{% else %}
<form id="sign" class="stack-tight signature-form" method="post" action="{{ action_url }}">
  {{ ui.field("signature_name", "Type your full name to sign", request.form.get("signature_name", ""), errors.get("signature_name"), required=true, autocomplete="name", autocapitalize="words", maxlength=200, dir="auto") }}
  {{ ui.checkbox("consent", consent_text, "consent" in request.form and "consent" not in errors, errors.get("consent"), required=true) }}
  {{ ui.retry_alert() }}
</form>
<p class="note">{{ ui.icon("shield") }}The time, your IP address and your browser are recorded with your signature.</p>
{% endif %}
{% endblock %}

{% block footer %}
{% if not document.is_complete %}
{% call ui.sticky_footer() %}{{ ui.button("Sign agreement", icon="edit", form="sign") }}{% endcall %}
{% endif %}
{% endblock %}
