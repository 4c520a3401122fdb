{% extends "base.html" %}

{% block head %}<meta name="robots" content="noindex" />{% endblock %}

{% block header %}
<div class="hero">
  <img src="/static/coin.svg" alt="Nods" width="88" height="88" />
  {% block hero %}{% endblock %}
</div>
{% endblock %}
