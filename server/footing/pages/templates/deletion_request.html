{% extends "layout.html" %}
{% from "macros.html" import render_field, render_subscription_notice, render_support_link with context %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  <p class="introduction">
    You do not need the app for this. We will e-mail you a code to check that the account is yours.
  </p>
  <form method="post" action="{{ url_for('pages.request_deletion_code') }}">
    {{ render_field(
      "email", "E-mail address", "email" in errors and "Enter an address like you@example.com.",
      type="email", autocomplete="email"
    ) }}
    <button>Send me a code</button>
  </form>
  <section>
    <h2>What happens when you delete it</h2>
    <ul>
      <li>You are signed out on every device straight away.</li>
      <li>Your account, reports, check-ins, notes, habits and wins are removed within 30 days.</li>
      <li>It cannot be undone. To keep a copy, first choose Download my data in the app.</li>
    </ul>
  </section>
  {{ render_subscription_notice() }}
  <section>
    <h2>If you signed in with Apple</h2>
    <p>
      Enter the address that Apple shared with Footing. It may be a private relay address, shown in
      your Apple Account under Sign in with Apple. If you cannot get a code, write to
      {{ render_support_link() }}.
    </p>
  </section>
{% endblock %}
