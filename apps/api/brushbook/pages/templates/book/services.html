{% extends "book/step.html" %}
{% import "brand.html" as brand %}
{% import "portfolio/parts.html" as portfolio %}
{% from "book/service_option.html" import service_option %}

{% block title %}Book online{% endblock %}

{% block head %}
{{ super() }}
{% set description = business.tagline or "See services and prices, and book a time online." %}
<meta name="description" content="{{ description }}">
<link rel="canonical" href="{{ business.page_url }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ business.name }}">
<meta property="og:title" content="Book with {{ business.name }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ business.page_url }}">
{{ portfolio.link_preview(looks) }}
{% if looks %}{{ portfolio.stylesheet() }}{% endif %}
{% endblock %}

{% block header %}
<header class="header hero{% if looks %} hero-with-strip{% endif %}">
  <div class="container">
    {{ brand.mark(business, "large") }}
    <h1{{ ui.title_class(business.name) }}>{{ brand.name(business) }}</h1>
    {% if business.tagline %}
    <p class="hero-tagline">{{ business.tagline }}</p>
    {% endif %}
  </div>
</header>
{% if looks %}{{ portfolio.strip(selection, looks) }}{% endif %}
{% endblock %}

{% block content %}
{% if error %}{{ ui.alert(error) }}{% endif %}
<div class="columns">
  <section class="stack-tight">
    <div class="row section-header">
      <h2 id="services-title"><span class="section-title">Services</span>{% if services | length > 1 %} <span class="section-hint muted">Choose one or more</span>{% endif %}</h2>
      <a class="section-link" href="#policies">Read policies</a>
    </div>
    {% if services %}
    <form id="services" class="stack-tight" action="{{ url_for('book.show_times', slug=business.slug) }}">
      {{ parts.hidden_inputs(selection.list_fields()) }}
      <div class="card list" role="group" aria-labelledby="services-title">
        {% for service in services %}
        {{ service_option(business, service, services | length == 1 or service.id | string in checked_ids) }}
        {% endfor %}
      </div>
      {% if add_ons %}
      <h2 id="add-ons-title" class="section-subheader"><span class="section-title">Add-ons</span> <span class="section-hint muted">With any service above</span></h2>
      <div class="card list" role="group" aria-labelledby="add-ons-title">
        {% for service in add_ons %}
        {{ service_option(business, service, service.id | string in checked_ids) }}
        {% endfor %}
      </div>
      {% endif %}
    </form>
    <p class="note">{{ ui.icon("shield") }}{{ cutoff_text }}{% if business.tax_rate_bp %} Prices are before tax.{% endif %}</p>
    {% else %}
    <p class="card muted">Nothing can be booked online right now. Please check back soon.</p>
    {% endif %}
  </section>
  <div class="stack">
    {% include "inquiry/prompt.html" %}
    <section id="policies" class="stack-tight">
      <h2 class="row section-header">Policies</h2>
      <div class="card list">{{ parts.policy_list(policies) }}</div>
    </section>
    {% if business.contact_email or business.phone %}
    <section class="stack-tight">
      <h2 class="row section-header">Have a question?</h2>
      {{ parts.contact_links(business) }}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}

{% block footer %}
{% if services %}
{% call ui.sticky_footer() %}{{ ui.button("Choose a time", trailing_icon="arrow-right", form="services") }}{% endcall %}
{% endif %}
{% endblock %}
