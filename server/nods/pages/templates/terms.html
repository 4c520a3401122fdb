{% extends "base.html" %}

{% block title %}Terms of use{% endblock %}
{% block subtitle %}By signing in to Nods, you agree to these.{% endblock %}

{% block content %}
<section class="card">
  <h2>Nods are not money</h2>
  <p>
    The app is free. Nods, points and status have no cash value, and can’t be bought, sold,
    exchanged, redeemed or withdrawn.
  </p>
</section>
<section class="card">
  <h2>Be kind</h2>
  <p>
    Abuse is not tolerated. Don’t harass, threaten or impersonate anyone. Don’t post anything
    hateful, sexually explicit or illegal, or share someone’s private information. This covers
    reasons, names and photos.
  </p>
  <p>
    Anyone can report a gift, a request or a member. A group’s admins can hide a reason or remove a
    member, and we may close an account that breaks these terms.
  </p>
</section>
<section class="card">
  <h2>What you write</h2>
  <p>
    It stays yours, and you allow us to store it and show it to your group. Gifts are permanent:
    they can’t be edited or deleted, and they stay in the feed after you leave. Any member can
    export the feed.
  </p>
</section>
<section class="card">
  <h2>Your account</h2>
  <p>
    Use an email address that is yours, and keep your sign-in codes to yourself. You can
    <a href="/delete-account">delete your account</a> at any time.
  </p>
</section>
<section class="card">
  <h2>The service</h2>
  <p>
    Nods is provided as it is, with no promise that it will always be available. Nothing here limits
    the rights that the law gives you.
  </p>
</section>
{% include "contact_card.html" %}
{% endblock %}
