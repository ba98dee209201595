{% if original %}
  <div class="button-row">
    <a href="{% url 'admin:messaging_message_add' %}?tour={{ original.pk }}">Message the group</a>
    <a href="#passengers">Passenger list</a>
  </div>
{% endif %}
