{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block submit_buttons_bottom %}{% endblock %}

{% block after_field_sets %}
  <input type="hidden" name="_selected_action" value="{{ original.pk }}">
  <div class="flex flex-wrap gap-3">
    {% for name, label in row_actions %}
      <button name="action" value="{{ name }}" formaction="{% url opts|admin_urlname:'changelist' %}"
        class="cursor-pointer font-semibold px-6 py-3 rounded-default {% if forloop.first %}bg-primary-600 text-white{% else %}border border-base-200{% endif %}">{{ label }}</button>
    {% endfor %}
  </div>
{% endblock %}
