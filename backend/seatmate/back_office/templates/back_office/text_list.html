{% if lines %}
  <h2 class="section-title">{{ heading }}</h2>
  <ul class="row-list {% if is_urgent %}urgent{% endif %}">
    {% for line in lines %}<li>{{ line }}</li>{% endfor %}
  </ul>
{% endif %}
