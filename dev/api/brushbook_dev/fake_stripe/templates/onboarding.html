{% extends "layout.html" %}
{% block content %}
<h1>Set up {{ account.business_profile.name }}</h1>
<form method="post">
  <button name="stage" value="active">Finish and activate</button>
  <button name="stage" value="verifying">Finish and wait for verification</button>
  <button name="stage" value="restricted">Finish with missing documents</button>
  <a href="{{ account.return_url }}">Leave without finishing</a>
</form>
{% endblock %}
