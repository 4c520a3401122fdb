<section class="card">
  <h2>Don’t have the app yet?</h2>
  <ol class="steps">
    <li>Install Nods on your phone.</li>
    {% for step in steps_after_install %}
    <li>{{ step }}</li>
    {% endfor %}
  </ol>
  {% include "store_links.html" %}
</section>
