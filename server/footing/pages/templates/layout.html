<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Footing</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='pages.css') }}">
  </head>
  <body>
    <header>
      <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="40" height="40">
      Footing
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="{{ url_for('pages.show_privacy_policy') }}">Privacy</a>
      <a href="{{ url_for('pages.show_terms') }}">Terms</a>
      <a href="{{ url_for('pages.show_deletion_form') }}">Delete your account</a>
    </footer>
  </body>
</html>
