<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#FAF7F2;color:#2B2023;font:15px/22px Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;overflow-wrap:anywhere">
    <tr>
      <td style="padding:24px;border-radius:20px 20px 0 0;background:{{ brand_color }};color:{{ on_brand_color }};font:22px/28px Georgia,serif;text-align:center">
        {% if logo_url %}
        <img src="{{ logo_url }}" alt="" height="64" style="display:block;max-width:200px;margin:0 auto 12px;border-radius:12px;object-fit:contain">
        {% endif %}
        {{ brand_name }}
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px;border:1px solid #E9E2D8;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF">
        <h1 style="margin:0 0 16px;font:26px/32px Georgia,serif">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if content.details %}
        <table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;margin:0 0 24px;border-bottom:1px solid #E9E2D8">
          {% for label, value in content.details %}
          <tr>
            <td style="width:38%;padding:10px 12px 10px 0;border-top:1px solid #E9E2D8;color:#6C5F61;vertical-align:top">{{ label }}</td>
            <td style="padding:10px 0;border-top:1px solid #E9E2D8;font-weight:600;white-space:pre-line">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
        {% if content.link %}
        <a href="{{ content.link.url }}" style="display:block;padding:14px 24px;border:1px solid rgba(0,0,0,0.2);border-radius:26px;background:{{ brand_color }};color:{{ on_brand_color }};font-size:16px;font-weight:600;text-align:center;text-decoration:none">{{ content.link.label }}</a>
        {% endif %}
        {% if content.footnote %}
        <p style="margin:20px 0 0;color:#6C5F61;font-size:13px;line-height:20px;white-space:pre-line">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
