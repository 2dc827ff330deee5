{% extends "owner_layout.html" %}
{% from "graphics.html" import icon %}
{% block title %}{{ job.name }}{% endblock %}
{% block head %}
{{ super() }}
{% include "job/head.html" %}
{% endblock %}
{% block content %}
<nav class="job-navigation screen-only" aria-label="Job">
  <a href="/backups">{{ icon("back") }}All jobs</a>
  {% if share_url %}
  <a href="{{ share_url }}">{{ icon("link") }}Open shared page</a>
  {% endif %}
</nav>
{% include "job/record.html" %}
{% endblock %}
