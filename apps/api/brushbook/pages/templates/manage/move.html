{% extends "manage/page.html" %}
{% import "time_picker.html" as time_picker %}
{% set move_url = url_for("manage.move_booking", token=booking.manage_token) %}

{% block title %}Choose a new time{% endblock %}
{% block body_class %}wide{% endblock %}
{% block header_leading %}{{ parts.back_link(overview_url) }}{% endblock %}

{% block content %}
{{ ui.page_title("Choose a new time", "Now " ~ booking.start_at | datetime(business, "weekday") ~ " · " ~ services_text) }}
{% if error %}{{ ui.alert(error) }}{% endif %}
<div class="columns columns-even">
  {{ time_picker.month_form(business, picker, move_url) }}
  <form id="times" class="stack" action="{{ move_url }}" method="post">
    {{ time_picker.time_options(business, picker) }}
    {{ ui.retry_alert() }}
  </form>
</div>
{% endblock %}

{% block footer %}{{ time_picker.footer(business, picker, "Move booking", business | zone_name) }}{% endblock %}
