{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "portfolio/parts.html" as parts %}
{% set item = items[index] %}

{% block title %}{{ item.title }}{% endblock %}
{% block body_class %}lightbox{% endblock %}

{% block head %}
{{ parts.stylesheet() }}
<script defer src="{{ get_static_url('portfolio.js') }}"></script>
<meta property="og:title" content="{{ item.title }} · {{ business.name }}">
{{ parts.link_preview([item]) }}
{% endblock %}

{% block header %}
<header class="container header-bar">
  <a class="header-button" data-key="Escape" href="{{ parts.gallery_url(selection, category) }}#look-{{ index + 1 }}" aria-label="Close">{{ ui.icon("close") }}</a>
  <p class="lightbox-count">{{ index + 1 }} of {{ items | length }}</p>
  {{ ui.button("Book", selection.build_url("book.show_services"), variant="outline", size="small") }}
</header>
{% endblock %}

{% block content %}
<div class="lightbox-stage"><div class="lightbox-frame">
  {% if item.before_image %}
  <div class="comparison">
    <span class="side" data-label="Before">{{ parts.image(item.before_image, "Before", "100vw") }}</span>
    <span class="side" data-label="After">{{ parts.image(item.image, "After", "100vw") }}</span>
    <input type="range" value="50" aria-label="Compare before and after" hidden>
    <span class="comparison-handle">{{ ui.icon("chevron-left") }}{{ ui.icon("chevron-right") }}</span>
  </div>
  {% else %}
  {{ parts.image(item.image, item.title, "100vw") }}
  {% endif %}
</div></div>
<div class="row">
  <div class="lightbox-details">
    {% if item.category %}<p class="overline">{{ item.category }}</p>{% endif %}
    <h1>{{ item.title }}</h1>
    {% if item.credits %}<p class="small prose">{{ item.credits }}</p>{% endif %}
    <a class="small" href="{{ item.image.url }}">View full size</a>
  </div>
  {% if items | length > 1 %}
  <a class="header-button" data-key="ArrowLeft" href="{{ parts.look_url(selection, items[index - 1], category) }}" aria-label="Previous look">{{ ui.icon("chevron-left") }}</a>
  <a class="header-button" data-key="ArrowRight" href="{{ parts.look_url(selection, items[(index + 1) % (items | length)], category) }}" aria-label="Next look">{{ ui.icon("chevron-right") }}</a>
  {% endif %}
</div>
{% endblock %}
