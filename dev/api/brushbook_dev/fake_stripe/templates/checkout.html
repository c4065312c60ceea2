{% extends "layout.html" %}
{% block content %}
<p>{{ account.business_profile.name }}</p>
<h1>{{ session.amount_total | money(session.currency) }}</h1>
{% for item in session["items"] %}
<p class="item"><span>{{ item.name }}</span><span>{{ item.amount | money(session.currency) }}</span></p>
{% endfor %}
{% if is_declined %}<p role="alert">Your card was declined.</p>{% endif %}
{% if session.status == "open" %}
<form method="post">
  <button name="action" value="pay">Pay</button>
  <button name="action" value="delay">Use a method that settles later</button>
  <button name="action" value="decline">Decline the card</button>
  <button name="action" value="abandon">Abandon until the session expires</button>
  <a href="{{ session.cancel_url }}">Back</a>
</form>
{% else %}
<p role="alert">This session is {{ session.status }}.</p>
<a href="{{ session.cancel_url }}">Back</a>
{% endif %}
{% endblock %}
