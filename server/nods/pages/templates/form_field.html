{% macro render_field(name, label, error, attributes) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required{{ attributes | xmlattr }}{% if error %} aria-invalid="true" aria-describedby="error" autofocus{% endif %} />
{% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}
