<section class="card">
  <h2>Contact</h2>
  <p>
    {% if settings.operator_name %}This service is run by {{ settings.operator_name }}.{% endif %}
    For questions or concerns, write to
    <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>.
  </p>
</section>
