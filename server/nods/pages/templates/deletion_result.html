{% extends "base.html" %}

{% block title %}{{ "Account deleted" if is_deleted else "No account found" }}{% endblock %}
{% block subtitle %}{{ "Thank you for every thank-you." if is_deleted else "Nothing was deleted." }}{% endblock %}

{% block content %}
<section class="card">
  {% if is_deleted %}
  <p>
    Your details have been erased and you’re signed out on every phone. You can sign up again with
    the same email whenever you like.
  </p>
  {% else %}
  <p>No Nods account uses that email. You may have signed in with a different one.</p>
  <a class="button" href="/delete-account">Try another email</a>
  {% endif %}
</section>
{% include "contact_card.html" %}
{% endblock %}
