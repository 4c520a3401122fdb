{% extends "landing.html" %}

{% block title %}This link doesn’t work{% endblock %}

{% block hero %}
<h1>{{ self.title() }}</h1>
<p>Part of it may be missing. Scan the card again, or find the person in the app.</p>
<a class="button gold" href="{{ app_url }}">Open in Nods</a>
{% endblock %}

{% block content %}
{% include "about_card.html" %}
{% endblock %}
