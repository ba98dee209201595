{% extends "admin/change_form.html" %}

{% block after_field_sets %}<input type="hidden" name="_version" value="{{ row_version }}">{% endblock %}
