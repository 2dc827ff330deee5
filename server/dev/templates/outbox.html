<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Outbox · Swathline</title>
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/controls.css">
</head>
<body>
  <main class="page page-narrow">
    <h1>Outbox</h1>
    <p class="secondary">The dev server sends no mail. Reload to see new messages.</p>
    {% for message in messages %}
    <section class="card stack">
      <p><strong>{{ message.subject }}</strong><br><span class="secondary">To {{ message.to }}</span></p>
      <p>Code: <strong>{{ message.code }}</strong></p>
      <a class="button" href="{{ message.link }}">Open the sign-in link</a>
    </section>
    {% else %}
    <p class="card">No mail yet. Ask for a sign-in link in the app.</p>
    {% endfor %}
  </main>
</body>
</html>
