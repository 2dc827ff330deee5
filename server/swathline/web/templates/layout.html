<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#1b7a43">
  <title>{% block title %}{% endblock %} · Swathline</title>
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/controls.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="site-header">
    <div class="site-header-content">
      <a class="brand" href="/"><img src="/static/icon.svg" alt="" width="36" height="36">Swathline</a>
      {% block header_end %}{% endblock %}
    </div>
  </header>
  {% block main %}{% endblock %}
</body>
</html>
