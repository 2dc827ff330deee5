{% extends "layout.html" %}
{% block head %}
<script src="/static/live.js" type="module"></script>
{% endblock %}
{% block header_end %}
<form class="account screen-only" method="post" action="/sign-out">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <span class="account-email">{{ owner.email }}</span>
  <button class="header-button">Sign out</button>
</form>
{% endblock %}
{% block main %}
<main class="page" data-live-path="/backups/live" data-version="{{ owner.last_revision }}">
  {% block content %}{% endblock %}
</main>
{% endblock %}
