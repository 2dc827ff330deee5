{% extends "dialog_layout.html" %}
{% block icon_name %}link-off{% endblock %}
{% block title %}This job is not shared{% endblock %}
{% block content %}
<p class="secondary">The link was turned off, or part of it is missing. Ask the person who sent it for a new one.</p>
<a class="button button-outline" href="/">Sign in to see your own jobs</a>
{% endblock %}
