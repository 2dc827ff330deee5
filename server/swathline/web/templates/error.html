{% extends "dialog_layout.html" %}
{% block icon_name %}alert{% endblock %}
{% block title %}
{%- if status >= 500 %}Swathline is unavailable
{%- elif status == 403 %}That form has expired
{%- else %}There is nothing here{% endif -%}
{% endblock %}
{% block content %}
<p class="secondary">
  {% if status >= 500 %}
  Jobs can’t be shown right now. Reload this page in a few minutes.
  {% elif status == 403 %}
  Start again, and check that this browser allows cookies.
  {% else %}
  The address may be mistyped, or the backup was deleted.
  {% endif %}
</p>
{% if status < 500 %}
<a class="button" href="/">Go to your jobs</a>
{% endif %}
{% endblock %}
