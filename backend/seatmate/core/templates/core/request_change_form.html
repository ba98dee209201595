{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block submit_buttons_bottom %}{% endblock %}

{% block after_field_sets %}
  <input type="hidden" name="_selected_action" value="{{ original.pk }}">
  <div class="button-row">
    {% for name, label in row_actions %}
      <button name="action" value="{{ name }}" formaction="{% url opts|admin_urlname:'changelist' %}">{{ label }}</button>
    {% endfor %}
  </div>
{% endblock %}
