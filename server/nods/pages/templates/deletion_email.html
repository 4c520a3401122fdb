{% extends "base.html" %}
{% from "form_field.html" import render_field %}

{% block title %}Delete your account{% endblock %}
{% block subtitle %}This can’t be undone.{% endblock %}

{% block content %}
<section class="card">
  <h2>What happens</h2>
  {% include "deletion_effects.html" %}
</section>
<form class="card" method="post" action="/delete-account">
  <h2>Confirm it’s you</h2>
  <p>We’ll email you a six-digit code. Nothing is deleted until you enter it.</p>
  {{ render_field("email", "The email you sign in with", error, {"type": "email", "autocomplete": "email", "value": email}) }}
  <button class="button">Email me a code</button>
</form>
{% endblock %}
