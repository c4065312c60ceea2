{# The business's logo, or its initials in a circle. `size` is "small" or "large". #}
{% macro mark(business, size="small") %}
{% if business.logo_path %}
<img class="brand-logo brand-logo-{{ size }}" src="{{ business.logo_path }}" alt="" width="{{ business.logo.width }}" height="{{ business.logo.height }}">
{% else %}
<span class="brand-mark brand-mark-{{ size }}" aria-hidden="true">{{ business.name | initials }}</span>
{% endif %}
{% endmacro %}

{# The business's name; the last of several words is italic. #}
{% macro name(business) -%}
{% set leading_words, _, last_word = business.name.rpartition(" ") %}
{% if leading_words %}{{ leading_words }} <em>{{ last_word }}</em>{% else %}{{ last_word }}{% endif %}
{%- endmacro %}
