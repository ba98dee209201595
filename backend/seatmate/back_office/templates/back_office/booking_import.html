{% extends "admin/base_site.html" %}

{% block content %}
  <p class="instructions">
    Choose an XLSX workbook, or a CSV file in UTF-8 or Windows-1252, with one row per participant
    (up to 30 MB and 50,000 rows). You see a preview first. Only values that changed in the file
    since the last import are written, so your edits here stay.
  </p>
  <form method="post" enctype="multipart/form-data" hx-post="{{ request.path }}" hx-trigger="change"
    hx-encoding="multipart/form-data" hx-select="#preview" hx-target="#preview" hx-swap="outerHTML">
    {% csrf_token %}
    <input class="file-input" type="file" name="file" accept=".csv,.txt,.xlsx" aria-label="Booking file" required>
    <span class="htmx-indicator">Checking the file…</span>
    <div id="preview" aria-live="polite">
      {% include "back_office/text_list.html" with heading="Nothing was imported" lines=errors is_urgent=True %}
      {% if summary %}
        {% include "back_office/text_list.html" with heading="What the import will do" lines=summary.lines %}
        <h2 class="section-title">Check that names and dates read correctly</h2>
        <ul class="row-list">
          {% for booking in summary.sample_bookings %}
            <li>
              <strong>{{ booking.row.booking_number }}</strong>
              <span>{% for name, seat in booking.participants %}{{ name }} {{ seat }}{% if not forloop.last %}, {% endif %}{% endfor %}</span>
              <span>{{ booking.row.tour_title }}, {{ booking.row.start_date|date:"j F Y" }}</span>
            </li>
          {% endfor %}
        </ul>
        <div class="button-row"><button name="import">Import</button></div>
      {% endif %}
    </div>
  </form>
{% endblock %}
