{% extends "dialog_layout.html" %}
{% block icon_name %}cloud{% endblock %}
{% block title %}See your jobs{% endblock %}
{% block content %}
<p class="secondary">Enter the email you use for backup in the app. We send you a link, so there is no password.</p>
<form class="stack" method="post" action="{{ sign_in_url }}" novalidate>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <div class="field">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required value="{{ email }}"{% if error_code %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_code %}
    <p id="error" class="field-error" role="alert">
      {% if error_code == "invalid_request" %}
      Enter an email address like name@example.com.
      {% elif error_code == "rate_limited" %}
      Too many emails were requested. Use the newest one in your inbox, or try again later.
      {% else %}
      The email could not be sent. Try again in a few minutes.
      {% endif %}
    </p>
    {% endif %}
  </div>
  <button class="button">Email me a link</button>
</form>
{% endblock %}
