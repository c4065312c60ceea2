{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "booking_parts.html" as booking_parts %}
{% import "portfolio/parts.html" as parts %}
{% set tile_sizes = "(min-width: 900px) 300px, 45vw" %}

{% block title %}Portfolio{% endblock %}
{% block body_class %}gallery-page{% endblock %}

{% block head %}
{{ parts.stylesheet() }}
{% if selection.preview_token %}<meta name="robots" content="noindex">{% endif %}
<meta property="og:title" content="Portfolio of {{ business.name }}">
{{ parts.link_preview(items) }}
{% endblock %}

{% block header_leading %}{{ booking_parts.back_link(selection.build_url("book.show_services")) }}{% endblock %}

{% block content %}
<h1>Portfolio</h1>
{% if categories %}
<nav class="filters" aria-label="Categories">
  {% for name in [none] + categories %}
  <a href="{{ parts.gallery_url(selection, name) }}"{% if name == category %} aria-current="page"{% endif %}>{{ name or "All" }}</a>
  {% endfor %}
</nav>
{% endif %}
{% if items %}
<ul class="gallery">
  {% for item in items %}
  {% set is_lazy = loop.index > 4 %}
  <li id="look-{{ loop.index }}"{% if item.before_image %} class="gallery-pair"{% endif %}>
    <a href="{{ parts.look_url(selection, item, category) }}">
      <span class="gallery-images">
        {% if item.before_image %}
        <span class="side" data-label="Before">{{ parts.image(item.before_image, "", tile_sizes, is_lazy) }}</span>
        <span class="side" data-label="After">{{ parts.image(item.image, "", tile_sizes, is_lazy) }}</span>
        {% else %}
        {{ parts.image(item.image, "", tile_sizes, is_lazy) }}
        {% endif %}
      </span>
      <span class="{{ 'gallery-caption' if item.caption else 'visually-hidden' }}">{{ item.title }}</span>
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
<p class="card muted">There’s no work to show here yet.</p>
{% endif %}
{% endblock %}

{% block footer %}
{% call ui.sticky_footer() %}{{ ui.button("See services and book", selection.build_url("book.show_services"), trailing_icon="arrow-right") }}{% endcall %}
{% endblock %}
