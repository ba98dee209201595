{% load back_office_links %}
{% if original.sent_at %}
  <h2 class="section-title">Who has it</h2>
  {% if recipients %}
    <ul class="row-list">
      {% for recipient in recipients %}
        <li>
          <span><strong>{{ recipient.trip.customer.full_name }}</strong><br>{{ recipient.trip }} {{ recipient.account.email }}</span>
          {% if recipient.needs_phone_call %}{{ recipient.trip.customer.phone|phone_link }}{% endif %}
          <span class="state {% if recipient.needs_phone_call %}state-pending{% endif %}">{{ recipient.state }}</span>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    <p>Displayed to {{ receipt_counts.displayed }} travellers, and read by {{ receipt_counts.read }}.</p>
  {% endif %}
{% endif %}
