{% extends "base.html" %}

{% block title %}Help{% endblock %}
{% block subtitle %}How Nods works, and who to ask.{% endblock %}

{% block content %}
<section class="card">
  <h2>Where do Nods come from?</h2>
  <p>
    In each group you get <strong>{{ weekday_allowance }}N every weekday</strong>, whether or not you
    open the app. They add up to at most {{ max_giving_balance }}N. You can’t buy more.
  </p>
</section>
<section class="card">
  <h2>Can I pass on what I receive?</h2>
  <p>No. What you receive is yours to keep, as a record of thanks. It can’t be spent or given on.</p>
</section>
<section class="card">
  <h2>Can I undo a gift?</h2>
  <p>No. A gift and its reason stay in the group’s feed, and can’t be edited or deleted.</p>
</section>
<section class="card">
  <h2>How does status work?</h2>
  <p>
    Each gift you give earns 2 points, plus 1 for every 10N in it. Each gift you receive earns 1.
    Points count across all your groups, and your status never drops.
  </p>
  <dl class="tiers">
    {% for tier, min_points in tier_min_points.items() %}
    <div class="{{ tier | lower }}">
      <dt>{{ tier }}</dt>
      <dd>{{ "{:,} points".format(min_points) if min_points else "From day one" }}</dd>
    </div>
    {% endfor %}
  </dl>
</section>
<section class="card">
  <h2>Why is my wallet card out of date?</h2>
  <p>
    It shows your balances as of the time printed on it. Open the card’s details in your wallet and
    pull down to refresh, or add it again from the app.
  </p>
</section>
<section class="card">
  <h2>What if someone is unkind?</h2>
  <p>
    <strong>Report</strong> the gift, request or member. The group’s admins and the people who run
    this service see the report and that it came from you. If it’s about an admin, you can write to
    us instead.
  </p>
  <p>
    <strong>Block</strong> someone to collapse what they write and stop their requests and
    notifications.
  </p>
</section>
<section class="card">
  <h2>Lost your phone?</h2>
  <p>Sign in on another one, open You, and choose <strong>Sign out everywhere</strong>.</p>
</section>
<section class="card">
  <h2>How do I delete my account?</h2>
  <p>
    In the app, open You and choose <strong>Delete account</strong>. You can also
    <a href="/delete-account">delete it on the web</a>.
  </p>
</section>
{% include "contact_card.html" %}
{% endblock %}
