<section class="card">
  <h2>What is Nods?</h2>
  <p>
    A way for a team, a flat or a circle of friends to say thank you. Everyone gets Nods each weekday
    to give away, with a reason that the whole group can see. They have no cash value.
  </p>
</section>
