{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Seatmate</title>
    <link rel="icon" href="{% static 'core/icon.png' %}">
    <link rel="stylesheet" href="{% static 'core/page.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'core/icon.png' %}" alt="" width="56" height="56">
      <div>
        <p class="brand">Seatmate<span>.</span></p>
        <p>{{ operator.name }}</p>
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
