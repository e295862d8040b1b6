{% extends "layout.html" %}
{% from "macros.html" import render_support_link with context %}
{% block title %}Privacy{% endblock %}
{% block content %}
  <p class="introduction">
    What you write in Footing is yours. No other member can see it, and we do not sell it or use it
    for advertising.
  </p>
  <section>
    <h2>What we keep</h2>
    <ul>
      <li><strong>Your account:</strong> your e-mail address, your timezone and a scrambled form of
        your password that cannot be read back. If you sign in with Apple, the identifier and the
        sign-in token that Apple gives us.</li>
      <li><strong>Your progress:</strong> assessment answers and reports, check-ins with their moods
        and notes, finished lessons, weekly habits and wins.</li>
      <li><strong>Your membership:</strong> its dates, and the store’s reference for your
        subscription.</li>
      <li><strong>Your devices:</strong> a random identifier for each installation, when it was last
        used, and a notification token if it has one.</li>
      <li><strong>Technical records:</strong> when a request reached our server and whether it
        worked. They never include what you write. We hold your network address for up to a day to
        slow down password guessing.</li>
    </ul>
    <p>We use these only to run Footing for you and to keep it secure.</p>
  </section>
  <section>
    <h2>What we never collect</h2>
    <p>
      Footing has no bank connection and never asks for balances or card details. It has no
      advertising and no tracking, and these pages set no cookies.
    </p>
  </section>
  <section>
    <h2>Who else is involved</h2>
    <p>
      Apple or Google takes the payment if you subscribe, and we ask them whether the subscription
      is still running. The companies that host our servers, store your downloads and deliver our
      e-mails handle data on our behalf. We e-mail you only about your account.
    </p>
  </section>
  <section>
    <h2>Your choices</h2>
    <ul>
      <li><strong>Get a copy.</strong> In the app, open Account and choose Download my data. We keep
        the file for about a day.</li>
      <li><strong>Correct it.</strong> You can change your e-mail address, your check-in notes and
        the wins you added.</li>
      <li><strong>Delete it.</strong> We keep your data until you delete your account, in the app or
        <a href="{{ url_for('pages.show_deletion_form') }}">on this site</a>. You are signed out
        everywhere at once, and your data is removed within 30 days.</li>
    </ul>
  </section>
  <section>
    <h2>On your phone</h2>
    <p>
      The app keeps a copy of your progress so that it works offline. Signing out removes that copy.
    </p>
  </section>
  <section>
    <h2>Questions</h2>
    <p>Write to {{ render_support_link() }}.</p>
  </section>
{% endblock %}
