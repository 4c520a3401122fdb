{% extends "landing.html" %}

{% block title %}Join {{ invite.group_name }}{% endblock %}

{% block hero %}
<p><strong><bdi>{{ invite.inviter.display_name }}</bdi></strong> invited you to</p>
<h1 class="highlight" dir="auto">{{ invite.group_name }}</h1>
<p>{{ invite.member_count }} {{ "member" if invite.member_count == 1 else "members" }}</p>
<a class="button gold" href="{{ app_url }}">Open in Nods</a>
{% endblock %}

{% block content %}
{% set steps_after_install = [
  "Tap your invite link again, or paste it into the app under “I have an invite link”.",
  "Sign in with your email, and you’re in.",
] %}
{% include "install_card.html" %}
{% include "about_card.html" %}
{% endblock %}
