{% extends "core/page.html" %}
{% load i18n %}

{% block title %}{% translate "Choose a new password" %}{% endblock %}

{% block content %}
  {% if validlink %}
    <h1>{% translate "Choose a new password" %}</h1>
    <p>{% translate "Use at least 8 characters. A few words in a row are easy to remember." %}</p>
    <form method="post">
      {% csrf_token %}
      <input hidden autocomplete="username" value="{{ form.user.email }}">
      <label for="{{ form.new_password1.id_for_label }}">{% translate "New password" %}</label>
      {{ form.new_password1 }}
      <div role="alert">{{ form.new_password1.errors }}</div>
      <label for="{{ form.new_password2.id_for_label }}">{% translate "Repeat the password" %}</label>
      {{ form.new_password2 }}
      <div role="alert">{{ form.new_password2.errors }}</div>
      <button>{% translate "Save password" %}</button>
    </form>
  {% else %}
    <h1>{% translate "This link no longer works" %}</h1>
    <p>{% translate "It has expired or was already used. In the app, tap “Forgot your password?” to get a new one." %}</p>
  {% endif %}
{% endblock %}
