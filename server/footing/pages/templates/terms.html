{% extends "layout.html" %}
{% from "macros.html" import render_support_link with context %}
{% block title %}Terms of use{% endblock %}
{% block content %}
  <p class="introduction">These terms apply when you create a Footing account.</p>
  <aside>
    Footing teaches and helps you practise everyday money habits. It does not give financial,
    investment, tax or legal advice, and it does not promise any result.
  </aside>
  <section>
    <h2>Your free trial</h2>
    <p>
      A new account has 14 days of full access. You need no card, and nothing is charged when the
      trial ends.
    </p>
  </section>
  <section>
    <h2>Membership</h2>
    <ul>
      <li>You can subscribe monthly or yearly through the App Store or Google Play. The app shows
        the price before you buy.</li>
      <li>A subscription renews until you cancel it in that store. After cancelling, you keep access
        until the end of the period you paid for.</li>
      <li>The store handles payments and refunds. A refund ends the access that it paid for.</li>
      <li>One subscription covers one Footing account.</li>
    </ul>
  </section>
  <section>
    <h2>When membership ends</h2>
    <p>
      Everything you did stays saved. You can still sign in, use your wins and download your data.
      Lessons, check-ins, habits and new assessments pause until you subscribe again.
    </p>
  </section>
  <section>
    <h2>Your words and ours</h2>
    <p>
      What you write belongs to you, and we handle it as our
      <a href="{{ url_for('pages.show_privacy_policy') }}">privacy page</a> describes. The lessons
      and the assessment are for your personal use, so please do not copy or resell them. Keep your
      password to yourself, and use only your own account.
    </p>
  </section>
  <section>
    <h2>Leaving</h2>
    <p>
      You can <a href="{{ url_for('pages.show_deletion_form') }}">delete your account</a> at any
      time. That does not cancel a subscription, which only you can do in your store.
    </p>
  </section>
  <section>
    <h2>Questions</h2>
    <p>
      Nothing here limits your legal rights as a consumer. Write to {{ render_support_link() }}.
    </p>
  </section>
{% endblock %}
