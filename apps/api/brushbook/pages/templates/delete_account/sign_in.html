{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block title %}Delete your account{% endblock %}
{% block content %}
{{ ui.page_title("Delete your account", "Sign in first. Nothing is deleted until you confirm on the next page.") }}
{% if error %}{{ ui.alert(error) }}{% endif %}
<form class="card stack" method="post" action="{{ url_for('delete_account.sign_in') }}">
  {{ ui.field("email", "Email", email, type="email", required=true, autocomplete="email", maxlength=200) }}
  {{ ui.field("password", "Password", type="password", optional=true, hint="Leave it empty, and we’ll email you a link instead.", autocomplete="current-password", maxlength=200) }}
  {{ ui.button("Continue", trailing_icon="arrow-right") }}
</form>
{{ ui.alert("In the app, open Studio, then Account, then Export your data.", "info", title="Want a copy first?") }}
{% endblock %}
