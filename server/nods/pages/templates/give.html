{% extends "landing.html" %}

{% block title %}Say thanks{% endblock %}

{% block hero %}
<h1>Say <span class="highlight">thanks</span></h1>
<p>You scanned someone’s Nods card. Open it in the app to thank them.</p>
<a class="button gold" href="{{ app_url }}">Open in Nods</a>
{% endblock %}

{% block content %}
{% set steps_after_install = [
  "Ask the card’s holder for an invite to their group.",
  "Once you’ve joined, scan the card again.",
] %}
{% include "install_card.html" %}
{% include "about_card.html" %}
{% endblock %}
