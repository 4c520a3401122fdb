{% extends "landing.html" %}

{% block title %}Thank the people around you{% endblock %}
{% block head %}{% endblock %}

{% block hero %}
<h1>Nods</h1>
<p>Thank the people around you.<br />Costs nothing. Means a lot.</p>
<a class="button gold" href="{{ app_url }}">Open the app</a>
{% endblock %}

{% block content %}
{% include "about_card.html" %}
{% include "store_links.html" %}
{% endblock %}
