{% from "graphics.html" import icon %}
{% macro count(number, noun) %}{{ number|number }} {{ noun }}{{ "s" if number != 1 }}{% endmacro %}

{% macro zoned_time(time, offset) %}
{{ time|date_time(offset) }} <span class="unbroken">({{ offset|utc_offset }})</span>
{%- endmacro %}

{% macro thumbnail(path) %}
<svg class="thumbnail" viewBox="-66 -66 132 132" aria-hidden="true"><path d="{{ path or "M-40,-40H40V40H-40Z" }}"{% if not path %} class="thumbnail-absent"{% endif %}/></svg>
{% endmacro %}

{% macro no_entry_badge(job, summary) %}
{% set time = get_reentry_time(job, summary) %}
<span class="badge badge-warning" title="At the field ({{ time|offset_minutes|utc_offset }})">No entry until {{ time|date_time(time|offset_minutes) }}</span>
{% endmacro %}

{% macro entered_badge(label="Entered") %}
<span class="badge badge-neutral" title="Entered by hand, not measured">{{ label }}</span>
{% endmacro %}

{% macro field_status_badge(field) %}
{% if field.status != "backed_up" %}
<span class="badge badge-neutral">{{ "Deleted" if field.status == "deleted" else "Not backed up" }}</span>
{% endif %}
{% endmacro %}

{% macro restriction_banner(restrictions) %}
{% if restrictions %}
<a class="banner screen-only" href="/no-entry">
  {{ icon("alert") }}
  <span>{{ count(restrictions|length, "job") }} under restricted entry</span>
  <strong>See the No entry list</strong>
</a>
{% endif %}
{% endmacro %}

{% macro search_input(value, label) %}
<div class="search">
  <input type="search" name="q" value="{{ value }}" maxlength="200" placeholder="{{ label }}" aria-label="{{ label }}">
  <button aria-label="Search">{{ icon("search") }}</button>
</div>
{% endmacro %}
