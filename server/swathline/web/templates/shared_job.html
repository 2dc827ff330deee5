{% extends "layout.html" %}
{% block title %}{{ job.name }}{% endblock %}
{% block head %}
<script src="/static/live.js" type="module"></script>
{% include "job/head.html" %}
{% endblock %}
{% block header_end %}
<span class="header-note">Shared job · Read-only</span>
{% endblock %}
{% block main %}
<main class="page" data-live-path="{{ page_path }}/live" data-version="{{ version }}">
  {% include "job/record.html" %}
</main>
{% endblock %}
