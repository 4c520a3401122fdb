{% if settings.app_store_url or settings.play_store_url %}
<div class="button-row">
  {% if settings.app_store_url %}
  <a class="button outlined" href="{{ settings.app_store_url }}">App Store</a>
  {% endif %}
  {% if settings.play_store_url %}
  <a class="button outlined" href="{{ settings.play_store_url }}">Google Play</a>
  {% endif %}
</div>
{% endif %}
