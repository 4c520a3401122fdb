{% extends "base.html" %}

{% block title %}Privacy{% endblock %}
{% block subtitle %}No ads, no tracking, and nothing is sold.{% endblock %}

{% block content %}
<section class="card">
  <h2>What we keep</h2>
  <ul>
    <li>Your <strong>email, name and settings</strong>, and your photo if you add one, without its location or camera details.</li>
    <li>Your <strong>groups and activity</strong>: gifts, requests, reactions, invites and any address you note on them, blocks and reports.</li>
    <li>An identifier for your <strong>phone</strong>, if you turn on notifications or add a card to your wallet.</li>
    <li>Your <strong>IP address</strong>, to protect sign-in: for about a day after you ask for a code, and for a year after you sign in with one.</li>
  </ul>
</section>
<section class="card">
  <h2>Who sees it</h2>
  <ul>
    <li><strong>Your groups</strong> see your name, photo, status, gifts and reactions, and can export the feed. They aren’t shown the email you sign in with.</li>
    <li>A <strong>request</strong> is seen by the two people in it, unless it is reported.</li>
    <li>A <strong>report</strong> goes to the group’s admins, and to us by email.</li>
    <li>Anyone with your <strong>invite link</strong> sees your name and photo, and the group’s name and size.</li>
    <li>Codes pass through our <strong>email provider</strong>, and notifications through Apple or Google.</li>
  </ul>
</section>
<section class="card">
  <h2>What stays on your phone</h2>
  <p>
    Your face, fingerprint and passcode never reach us. The camera only reads QR codes, and we
    receive only the photo that you pick.
  </p>
</section>
<section class="card">
  <h2>Deleting your account</h2>
  {% include "deletion_effects.html" %}
  <p>
    Delete it in the app under You, or <a href="/delete-account">on the web</a>. Backups keep a copy
    until they are replaced.
  </p>
</section>
{% include "contact_card.html" %}
{% endblock %}
