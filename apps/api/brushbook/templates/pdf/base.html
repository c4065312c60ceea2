{# The base of every PDF; brushbook/pdf/base.css styles it. `title` is also the footer of each page. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>{% block title %}{% endblock %}</title>
  <style>
    @page { size: {{ paper_size }}; }
    .masthead { background: {{ business.brand_color }}; color: {{ on_brand_color }}; }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <div class="footer-text" data-text="{{ self.title() }}"></div>
  <div class="masthead">
    <table>
      <tr>
        {% if logo_data_url %}
        <td class="masthead-logo"><img src="{{ logo_data_url }}" alt=""></td>
        {% endif %}
        <td class="masthead-name serif">{% block business_name %}{{ business.name }}{% endblock %}</td>
      </tr>
    </table>
  </div>
  {% block content %}{% endblock %}
</body>
</html>
