<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0D2847" />
    <title>{% block title %}{% endblock %} · Nods</title>
    <meta property="og:site_name" content="Nods" />
    <meta property="og:title" content="{{ self.title() }}" />
    <meta property="og:description" content="Thank the people around you. Costs nothing. Means a lot." />
    {% block head %}{% endblock %}
    <link rel="icon" href="/static/coin.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header class="header">
      <div class="header-content">
        {% block header %}
        <div class="brand"><img src="/static/coin.svg" alt="" width="40" height="40" />Nods</div>
        <h1>{{ self.title() }}</h1>
        <p>{% block subtitle %}{% endblock %}</p>
        {% endblock %}
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="About Nods">
        <a href="/help">Help</a>
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
      </nav>
      Free, no ads, no money.
    </footer>
  </body>
</html>
