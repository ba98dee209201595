{% load back_office_links %}
{% if original %}
  <h2 id="passengers" class="section-title">Passengers ({{ passengers|length }})</h2>
  <ul class="row-list">
    {% for passenger in passengers %}
      <li>
        <span><strong>{{ passenger.name }}</strong><br>{{ passenger.trip }} · {{ passenger.trip.departure_name }}</span>
        {{ passenger.trip.customer.phone|phone_link }}
        <span class="state">{{ passenger.seat|default:"No seat" }}</span>
      </li>
    {% empty %}
      <li>No bookings yet.</li>
    {% endfor %}
  </ul>
{% endif %}
