{% set ICON_PATHS = {
  "back": "M15 5l-7 7 7 7",
  "download": "M12 4v11m-5-5l5 5 5-5M5 20h14",
  "print": "M7 9V4h10v5M7 17H4V9h16v8h-3M7 14h10v6H7z",
  "link": "M10 14a4 4 0 005.7 0l3-3A4 4 0 0013 5.3l-1 1M14 10a4 4 0 00-5.7 0l-3 3a4 4 0 005.7 5.7l1-1",
  "link-off": "M15.5 14.2l3.2-3.2A4 4 0 0013 5.3l-1 1M8.5 9.8L5.3 13a4 4 0 005.7 5.7l1-1M4 4l16 16",
  "mail": "M3 6h18v13H3zM3 7l9 7 9-7",
  "check": "M5 13l5 5 9-11",
  "clock": "M12 3a9 9 0 100 18 9 9 0 000-18zm0 4v5l3 3",
  "cloud": "M7 19a5 5 0 01-.7-9.95 6 6 0 0111.5 1A4.5 4.5 0 0117.5 19zM12 16v-5m-2.5 2.5L12 11l2.5 2.5",
  "search": "M11 4a7 7 0 100 14 7 7 0 000-14zm9 16l-4-4",
  "down": "M12 5v14m-5-5l5 5 5-5",
  "no-entry": "M12 2a10 10 0 100 20 10 10 0 000-20zM7 12h10",
  "alert": "M12 4L2.5 20h19zm0 6v4m0 3v.1",
} %}

{% macro icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{%- endmacro %}

{% macro illustration(icon_name) %}
<svg class="illustration" viewBox="0 0 176 132" aria-hidden="true">
  <rect class="illustration-field" width="160" height="120" rx="20"/>
  <path class="illustration-route" d="M104 52v34a12 12 0 0024 0V26"/>
  <path class="illustration-swath" d="M32 96V36a12 12 0 0124 0v50a12 12 0 0024 0V36a12 12 0 0124 0v16"/>
  <circle class="illustration-badge" cx="146" cy="102" r="27"/>
  <path class="illustration-icon" transform="translate(131 87) scale(1.25)" d="{{ ICON_PATHS[icon_name] }}"/>
</svg>
{% endmacro %}
