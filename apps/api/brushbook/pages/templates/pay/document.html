{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "pay/parts.html" as parts %}
{% import "checkout/parts.html" as checkout %}
{% set status = document.status %}
{% set is_open_quote = not document.is_invoice and status == "sent" %}
{% block title %}{{ view.title }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ get_static_url('pay.css') }}">{% endblock %}
{% block header_trailing %}
{{ ui.badge(*{
  "draft": ("Draft", "neutral"),
  "sent": ("To pay" if document.is_invoice else "To answer", "warning"),
  "accepted": ("Accepted", "success"),
  "declined": ("Declined", "neutral"),
  "expired": ("Expired", "neutral"),
  "partially_paid": ("Part paid", "warning"),
  "paid": ("Paid", "success"),
  "overdue": ("Overdue", "danger"),
  "void": ("Void", "neutral"),
}[status]) }}
{% endblock %}

{% block content %}
{{ ui.page_title(view.title, "For " ~ view.recipient.name) }}
{% if status == "paid" %}
{{ ui.alert("There is nothing left to pay. Thank you.", "success", "All settled.") }}
{% elif status == "overdue" %}
{{ ui.alert("This invoice was due on " ~ document.due_date | date(business) ~ ".", "warning", icon="clock") }}
{% elif status == "accepted" %}
{{ ui.alert(business.name ~ " has your answer.", "success", "Quote accepted.") }}
{% elif status == "declined" %}
{{ ui.alert("If you change your mind, write to " ~ business.reply_email ~ ".", "neutral", "Quote declined.") }}
{% elif status == "expired" %}
{{ ui.alert("For a new one, write to " ~ business.reply_email ~ ".", "warning", "This quote expired after " ~ document.expiry_date | date(business) ~ ".", "clock") }}
{% elif status == "void" %}
{{ ui.alert("There is nothing to pay on it.", "neutral", "This " ~ document.type ~ " was cancelled.") }}
{% endif %}

{{ parts.line_items_and_totals(view) }}

{% if view.payment_instructions and not is_open_quote %}
{% call parts.text_card("Other ways to pay" if card_amounts else "How to pay", view.payment_instructions) %}
<p class="small muted">Please quote {{ view.number }} with your payment.</p>
{% endcall %}
{% elif not card_amounts and (document.balance_cents > 0 if document.is_invoice else status == "accepted" and view.deposit_note) %}
{% set opening = "Pay at your appointment, or write to " if document.is_invoice and not is_job_completed else "Write to " %}
{{ parts.text_card("How to pay", opening ~ business.reply_email ~ " to arrange payment.") }}
{% endif %}
{% if view.notes %}
{{ parts.text_card("Notes", view.notes) }}
{% endif %}

<section class="card stack" aria-label="Details">
  {% if view.fact_rows %}
  <div class="stack-tight facts">
    {% for row in view.fact_rows %}
    {{ ui.summary_row(row.label, row.value) }}
    {% endfor %}
  </div>
  {% endif %}
  <div class="parties">
    {{ parts.party("From", view.issuer) }}
    {{ parts.party(view.recipient_label, view.recipient) }}
  </div>
</section>

{% if token %}
{{ ui.button("Download PDF", href=url_for(".download_document", token=token), variant="outline", icon="download") }}
{% endif %}
{% if token and is_open_quote %}
{{ parts.quote_answer_forms(
  url_for('.accept_quote', token=token),
  url_for('.decline_quote', token=token),
  business.name,
  max_reason_length,
) }}
{% endif %}
{% endblock %}

{% block footer %}
{% if token and is_open_quote %}
{% call ui.sticky_footer() %}{{ ui.button("Accept quote", icon="check", form="accept") }}{% endcall %}
{% elif token and card_amounts %}
{% call ui.sticky_footer() %}{{ checkout.pay_button(business, card_amounts, url_for("checkout.show_form", section="pay", token=token), document.currency) }}{% endcall %}
{% endif %}
{% endblock %}
