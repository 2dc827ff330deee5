{% extends "owner_layout.html" %}
{% block head %}
{{ super() }}
{% include "job/head.html" %}
<link rel="stylesheet" href="/static/toolbar.css">
<link rel="stylesheet" href="/static/overview.css">
<link rel="stylesheet" href="/static/lists.css">
<link rel="stylesheet" href="/static/lists_print.css" media="print">
<script src="/static/toolbar.js" type="module"></script>
{% endblock %}
