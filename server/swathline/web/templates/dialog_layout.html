{% extends "layout.html" %}
{% from "graphics.html" import illustration %}
{% block main %}
<main class="page page-narrow">
  <section class="card dialog stack">
    {{ illustration(self.icon_name()) }}
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </section>
</main>
{% endblock %}
