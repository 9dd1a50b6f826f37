<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f5f5">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="width: 100%; max-width: 480px; table-layout: fixed; font-family: Inter, Arial, sans-serif; color: #14202e"
    >
      <tr>
        <td style="padding: 20px 24px; background: #14202e; border-radius: 14px 14px 0 0">
          <strong style="font-size: 22px; color: #ffffff">Fill<span style="color: #f9812f">gate</span></strong>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; background: #ffffff; border-top: 4px solid #f9812f; border-radius: 0 0 14px 14px">
          <h1 style="margin: 0; font-size: 22px">{{ subject }}</h1>
          <div style="font-size: 16px; line-height: 1.5; word-wrap: break-word">{% block content %}{% endblock %}</div>
        </td>
      </tr>
    </table>
  </body>
</html>
