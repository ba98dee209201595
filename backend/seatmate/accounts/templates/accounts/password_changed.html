{% extends "core/page.html" %}
{% load i18n %}

{% block title %}{% translate "Your password is saved" %}{% endblock %}

{% block content %}
  <h1>{% translate "Your password is saved" %}</h1>
  <p>{% translate "Go back to the Seatmate app and sign in with your new password." %}</p>
{% endblock %}
