{% from "job/table.html" import row, table %}
{% set labels = ["Reading", "Time", "Wind", "Temperature", "Source"] %}
<section class="card">
  <h2>Weather</h2>
  {% call table(labels) %}
  {% for reading in job.weather_readings %}
  {% set wind_speed = reading.wind_mph is not none and units.wind.format_value(reading.wind_mph, 1) %}
  {{ row(labels, [
    reading.phase|capitalize,
    reading.observed_at|date_time(reading.utc_offset_minutes),
    [wind_speed, reading.wind_dir]|select|join(" "),
    reading.temp_f is not none and units.temperature.format_value(reading.temp_f, 1),
    "Forecast" if reading.source == "forecast" else "Typed in",
  ]) }}
  {% endfor %}
  {% endcall %}
  {% if job.weather_readings|selectattr("source", "eq", "forecast")|list %}
  <p class="secondary caption">Forecasts come from MET Norway and are not measurements at the field.</p>
  {% endif %}
</section>
