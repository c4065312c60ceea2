{# The business's round mark. `size` is "small" or "large". #}
{% macro mark(business, size="small") %}
<span class="brand-mark brand-mark-{{ size }}" aria-hidden="true">{{ business.name | initials }}</span>
{% endmacro %}

{# The business's name; the last of several words is italic. #}
{% macro name(business) -%}
{% set leading_words, _, last_word = business.name.rpartition(" ") %}
{% if leading_words %}{{ leading_words }} <em>{{ last_word }}</em>{% else %}{{ last_word }}{% endif %}
{%- endmacro %}
