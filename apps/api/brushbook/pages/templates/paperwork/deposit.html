{% extends "sign/page.html" %}
{% import "pay/parts.html" as pay %}
{% import "checkout/parts.html" as checkout %}
{% import "paperwork/parts.html" as parts %}

{% block title %}Deposit{% endblock %}

{% block content %}
{{ ui.page_title("Your deposit", "For " ~ link.booking.start_at | date(business, "full")) }}
<section class="card stack-tight deposit" aria-label="Amount">
  <p class="overline">{{ "Due by " ~ deposit.due_date | date(business) if deposit.due_date else "To pay" }}</p>
  <p class="deposit-amount">{{ deposit.due_cents | money(business) }}</p>
  {% if deposit.paid_cents %}
  <p class="small muted">{{ deposit.paid_cents | money(business) }} of {{ deposit.required_cents | money(business) }} received</p>
  {% endif %}
  {% if link.booking.status == "requested" %}
  <p class="small muted">Your booking is confirmed once it arrives.</p>
  {% endif %}
</section>
{% call pay.text_card("Other ways to pay" if card_amounts else "How to pay", payment_instructions or "Write to " ~ business.reply_email ~ " to arrange payment.") %}
<p class="small muted">This page updates when {{ business.name }} records your payment.</p>
{% endcall %}
{% if steps | length > 1 %}{{ parts.checklist(link, steps) }}{% endif %}
{% endblock %}

{% block footer %}
{% if card_amounts %}
{% call ui.sticky_footer() %}{{ checkout.pay_button(business, card_amounts, url_for("checkout.show_form", section="manage", token=link.public_token)) }}{% endcall %}
{% endif %}
{% endblock %}
