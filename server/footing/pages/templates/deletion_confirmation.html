{% extends "layout.html" %}
{% from "macros.html" import render_field, render_subscription_notice with context %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
  <p class="introduction">
    If <strong>{{ request.form.email }}</strong> has a Footing account, a 6-digit code is on its
    way. It works for 10 minutes.
  </p>
  <form method="post" action="{{ url_for('pages.confirm_deletion') }}">
    <input type="hidden" name="email" value="{{ request.form.email }}">
    {{ render_field(
      "code", "Code", "code" in errors and "That code is wrong or has expired.",
      inputmode="numeric", autocomplete="one-time-code"
    ) }}
    {{ render_field(
      "confirmation", "Type DELETE to confirm", "confirmation" in errors and "Type DELETE in capital letters.",
      autocapitalize="characters", autocomplete="off"
    ) }}
    <button class="destructive">Delete my account</button>
    <p><a href="{{ url_for('pages.show_deletion_form') }}">Get a new code</a></p>
  </form>
  {{ render_subscription_notice() }}
{% endblock %}
