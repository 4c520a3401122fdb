{% extends "base.html" %}
{% from "form_field.html" import render_field %}

{% block title %}Check your email{% endblock %}
{% block subtitle %}The code we sent works for 10 minutes.{% endblock %}

{% block content %}
<form class="card" method="post" action="/delete-account/confirm">
  <h2>Delete your account for good?</h2>
  <p>This can’t be undone. Your gifts and their reasons stay, under “Deleted member”.</p>
  <input type="hidden" name="challengeId" value="{{ challenge_id }}" />
  {{ render_field("code", "Six-digit code", error, {"inputmode": "numeric", "autocomplete": "one-time-code"}) }}
  <button class="button destructive">Delete my account</button>
  <div class="button-row">
    <a class="button outlined" href="/delete-account">Get a new code</a>
  </div>
</form>
{% endblock %}
