{% extends "layout.html" %}
{% block title %}Too many attempts{% endblock %}
{% block content %}
  <p class="introduction">
    Nothing has changed on your account. Wait a little while, then
    <a href="{{ url_for('pages.show_deletion_form') }}">try again</a>.
  </p>
{% endblock %}
