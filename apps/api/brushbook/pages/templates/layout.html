{# The base of every page. With `business` in the context the page takes its brand; without, the product's. #}
{% import "brand.html" as brand %}
{% set has_business = business is defined %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="only light">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %} · {{ business.name if has_business else "Brushbook" }}</title>
  <link rel="icon" href="{{ get_static_url('icon.svg') }}">
  <link rel="stylesheet" href="{{ get_static_url('base.css') }}">
  {% if has_business %}
  <meta name="theme-color" content="{{ business.brand_color }}">
  {{ render_brand_style(business.brand_color) }}
  {% else %}
  {{ render_brand_style() }}
  {% endif %}
  <script defer src="{{ get_static_url('forms.js') }}"></script>
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  {% block header %}
  <header class="header">
    <div class="container header-bar">
      {% if has_business %}
      {% block header_leading %}{{ brand.mark(business) }}{% endblock %}
      <p class="header-name">{{ brand.name(business) }}</p>
      {% else %}
      <img class="product-icon" src="{{ get_static_url('icon.svg') }}" alt="" width="36" height="36">
      <p class="header-name">Brushbook</p>
      {% endif %}
      {% block header_trailing %}{% endblock %}
    </div>
    {% block header_progress %}{% endblock %}
  </header>
  {% endblock %}
  <main class="main">
    <div class="container content">
      {% block content %}{% endblock %}
    </div>
    {% block footer %}{% endblock %}
  </main>
</body>
</html>
