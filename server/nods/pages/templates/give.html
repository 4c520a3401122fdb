{% extends "landing.html" %}

{% block title %}Say thanks{% endblock %}

{% block hero %}
<h1>Say <span class="highlight">thanks</span></h1>
<p>You scanned someone’s Nods card. Open it in the app to thank them.</p>
<a class="button gold" href="{{ app_url }}">Open in Nods</a>
{% endblock %}

{% block content %}
<section class="card">
  <h2>Don’t have the app yet?</h2>
  <ol class="steps">
    <li>Install Nods on your phone.</li>
    <li>Ask the card’s holder for an invite to their group.</li>
    <li>Once you’ve joined, scan the card again.</li>
  </ol>
  {% include "store_links.html" %}
</section>
{% include "about_card.html" %}
{% endblock %}
