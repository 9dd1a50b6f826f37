{% extends "layout.html" %} {% block content %}
<p>Hello {{ name }},</p>
<p>Type this code in the Fillgate app:</p>
<p style="padding: 16px; background: #feeee4; border-radius: 10px; text-align: center">
  <strong style="font-size: 34px; letter-spacing: 6px">{{ code }}</strong>
</p>
<p>It works once and expires in {{ lifetime_minutes }} minutes. Do not share it with anyone.</p>
<p>If you did not ask for a code, you can ignore this email.</p>
{% endblock %}
