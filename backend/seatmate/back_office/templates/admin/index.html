{% extends "admin/base_site.html" %}

{% block content %}
  {% if is_operator_missing %}
    <ul class="row-list urgent">
      <li><a class="link" href="{% url 'admin:core_operator_changelist' %}">Enter the operator's e-mail address. Without it, the office gets no mail about emergencies.</a></li>
    </ul>
  {% endif %}
  {% for queue in work_queues %}
    <h2 class="section-title"><a href="{{ queue.list_url }}">{{ queue.title }} ({{ queue.row_count }})</a></h2>
    <ul class="row-list {% if queue.is_urgent %}urgent{% endif %}">
      {% for link in queue.links %}
        <li><a class="link" href="{{ link.url }}">{{ link.text }}</a><span>{{ link.detail }}</span></li>
      {% empty %}
        <li>Nothing is waiting.</li>
      {% endfor %}
    </ul>
  {% endfor %}
{% endblock %}
