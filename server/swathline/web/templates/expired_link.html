{% extends "dialog_layout.html" %}
{% block icon_name %}clock{% endblock %}
{% block title %}This link has expired{% endblock %}
{% block content %}
<p class="secondary">A sign-in link works once, and only for a short time. Ask for a new one in the Swathline app, or here for this browser.</p>
<a class="button" href="{{ sign_in_url }}">Get a new link</a>
{% endblock %}
