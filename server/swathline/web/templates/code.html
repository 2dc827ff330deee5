{% extends "dialog_layout.html" %}
{% block icon_name %}mail{% endblock %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p class="secondary">Open the link we sent to <strong>{{ email }}</strong>, or enter the code from that email.</p>
<form class="stack" method="post" action="{{ code_url }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <input type="hidden" name="email" value="{{ email }}">
  <div class="field">
    <label for="code">6-digit code</label>
    <input id="code" class="code-input" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="32" required autofocus{% if error_code %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_code %}
    <p id="error" class="field-error" role="alert">
      {% if error_code == "rate_limited" %}
      Too many tries. Open the link in the email instead.
      {% else %}
      That code is wrong or has expired. Check it, or ask for a new email.
      {% endif %}
    </p>
    {% endif %}
  </div>
  <button class="button">Sign in</button>
  <a class="button button-text" href="{{ sign_in_url }}">Ask for a new email</a>
</form>
{% endblock %}
