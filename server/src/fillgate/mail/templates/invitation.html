{% extends "layout.html" %} {% block content %}
<p>Hello {{ name }},</p>
<p>Your admin has added you to Fillgate. Your role is <strong>{{ role_name }}</strong>.</p>
<ol style="padding: 16px 16px 16px 36px; background: #feeee4; border-radius: 10px">
  <li>Open the Fillgate app on your phone.</li>
  <li>Enter <strong>{{ email }}</strong> and choose <strong>Email me a code</strong>.</li>
  <li>Type the code that we send you.</li>
</ol>
<p>You can then set a password for next time. If you do not have the app yet, ask your admin.</p>
{% endblock %}
