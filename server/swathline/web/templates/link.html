{% extends "dialog_layout.html" %}
{% block icon_name %}check{% endblock %}
{% block title %}Finish signing in{% endblock %}
{% block content %}
{% set app_button %}
<a class="button{{ ' button-outline' if is_for_browser }}" href="{{ app_link }}">Open in the Swathline app</a>
{% endset %}
<p class="secondary">You are signing in as <strong>{{ email }}</strong>.</p>
{{ app_button if not is_for_browser }}
<form class="stack" method="post" action="{{ submit_url }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <input type="hidden" name="token" value="{{ token }}">
  <button class="button{{ ' button-outline' if not is_for_browser }}">See my jobs in this browser</button>
</form>
{{ app_button if is_for_browser }}
<p class="secondary caption">This link works once. If the app is on another device, enter the code from the email there instead.</p>
{% endblock %}
