{% macro render_field(name, label, error) %}
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ request.form.get(name, '') }}" required
    {{- kwargs | xmlattr }}
    {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  {% if error %}<p id="{{ name }}-error" class="field-error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% macro render_support_link() -%}
  <a href="mailto:{{ config.SUPPORT_EMAIL }}">{{ config.SUPPORT_EMAIL }}</a>
{%- endmacro %}

{% macro render_subscription_notice() %}
  <aside>
    Deleting your account does not cancel a subscription. If you have one, cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
  </aside>
{% endmacro %}
