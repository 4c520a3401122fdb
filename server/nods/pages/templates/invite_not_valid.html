{% extends "landing.html" %}

{% block title %}Invite no longer valid{% endblock %}

{% block hero %}
<h1>{{ self.title() }}</h1>
<p>It was cancelled, has expired or was already used. Ask for a new link.</p>
{% endblock %}

{% block content %}
<section class="card">
  <h2>Already joined?</h2>
  <p>Your group is waiting in the app.</p>
  <a class="button" href="{{ app_url }}">Open in Nods</a>
</section>
{% include "about_card.html" %}
{% endblock %}
