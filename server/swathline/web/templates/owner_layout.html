{% extends "layout.html" %}
{% block head %}
<script src="/static/live.js" type="module"></script>
{% endblock %}
{% block header_end %}
<nav class="site-navigation screen-only" aria-label="Site">
  {% for path, label in [("/backups", "Jobs"), ("/fields", "Fields"), ("/no-entry", "No entry")] %}
  <a href="{{ path }}"{% if request.url.path.startswith(path) %} aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
<form class="account screen-only" method="post" action="/sign-out">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <span class="account-email">{{ owner.email }}</span>
  <button class="header-button">Sign out</button>
</form>
{% endblock %}
{% block main %}
<main class="page" data-live-path="/backups/live" data-version="{{ owner.last_revision }}">
  {% block content %}{% endblock %}
  <form class="unit-switch screen-only" method="post" action="{{ units_url }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    <span id="units-label" class="secondary caption">Units on these pages and your shared links</span>
    <div role="group" aria-labelledby="units-label">
      {% for name in UNIT_SYSTEMS %}
      <button name="units" value="{{ name }}" aria-pressed="{{ (name == units.name)|lower }}">{{ name|capitalize }}</button>
      {% endfor %}
    </div>
  </form>
</main>
{% endblock %}
