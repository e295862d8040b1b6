{% extends "layout.html" %}
{% from "macros.html" import render_subscription_notice %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
  <p class="introduction">
    You are signed out everywhere, and your data will be removed within 30 days. We have sent you an
    e-mail to confirm it. Thank you for spending time with Footing.
  </p>
  {{ render_subscription_notice() }}
{% endblock %}
