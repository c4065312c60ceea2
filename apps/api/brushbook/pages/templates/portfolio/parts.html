{% import "components.html" as ui %}

{% macro stylesheet() %}<link rel="stylesheet" href="{{ get_static_url('portfolio.css') }}">{% endmacro %}

{% macro gallery_url(selection, category=none) -%}
{{ url_for("gallery.show_gallery", slug=selection.business.slug, preview=selection.preview_token, category=category) }}
{%- endmacro %}

{% macro look_url(selection, item, category=none) -%}
{{ url_for("gallery.show_look", slug=selection.business.slug, token=item.token, preview=selection.preview_token, category=category) }}
{%- endmacro %}

{# Without `sizes` the browser loads the thumbnail, whatever the screen's density. #}
{% macro image(public_image, alt, sizes=none, is_lazy=false) %}
<img src="{{ public_image.thumbnail_path }}" alt="{{ alt }}" width="{{ public_image.width }}" height="{{ public_image.height }}"
  {%- if sizes %} srcset="{{ public_image.build_srcset() }}" sizes="{{ sizes }}"{% endif %}
  {%- if is_lazy %} loading="lazy" fetchpriority="low"{% endif %}>
{% endmacro %}

{# The picture of a shared link: the first of `items`. #}
{% macro link_preview(items) %}
{% if items %}
<meta property="og:image" content="{{ items[0].image.preview_url }}">
<meta property="og:image:alt" content="{{ items[0].title }}">
{% endif %}
<meta name="twitter:card" content="{{ 'summary_large_image' if items else 'summary' }}">
{% endmacro %}

{# The row of looks that overlaps the booking page's header. Only the first competes with the style sheets for bandwidth. #}
{% macro strip(selection, items) %}
<nav class="strip" aria-label="Portfolio">
  {% for item in items %}
  <a class="strip-look" href="{{ look_url(selection, item) }}">{{ image(item.image, item.title, is_lazy=not loop.first) }}</a>
  {% endfor %}
  <a class="strip-look strip-more" href="{{ gallery_url(selection) }}">{{ ui.icon("arrow-right") }}See all work</a>
</nav>
{% endmacro %}
