{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}Delete your account{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
{{ ui.page_title("Delete everything?", email) }}
<div class="card stack-tight">
  <h2>What goes</h2>
  <p class="muted">Your clients, bookings, quotes, invoices, payment records, contracts, forms, photos and portfolio. Your booking page and every link you’ve sent stop working. Clients with upcoming bookings aren’t told.</p>
</div>
{{ ui.alert("If you subscribe to Pro, cancel it in the App Store or Google Play as well.", "info") }}
<form class="stack" method="post" action="{{ url_for('delete_account.delete_account') }}">
  <input type="hidden" name="code" value="{{ code }}">
  {{ ui.checkbox("is_understood", "I understand that this can’t be undone.", required=true) }}
  {{ ui.button("Delete my account", variant="destructive") }}
</form>
{% endblock %}
