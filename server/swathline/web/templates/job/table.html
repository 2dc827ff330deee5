{# On a phone each row becomes a block, in which `data-label` replaces the column heading. #}
{% macro table(labels) %}
<table>
  <thead><tr>{% for label in labels %}<th scope="col">{{ label }}</th>{% endfor %}</tr></thead>
  <tbody>{{ caller() }}</tbody>
</table>
{% endmacro %}

{% macro row(labels, values, is_muted=false) %}
<tr{% if is_muted %} class="secondary"{% endif %}>
  <th scope="row">{{ values[0] }}</th>
  {% for value in values[1:] %}
  <td data-label="{{ labels[loop.index] }}">{{ value or "" }}</td>
  {% endfor %}
</tr>
{% endmacro %}
