<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Fake Stripe</title>
  <style>
    body { max-width: 26rem; margin: 0 auto; padding: 24px; color: #1a1f36; font: 16px/1.5 system-ui, sans-serif; }
    header, [role=alert] { padding: 10px 14px; border-radius: 8px; background: #fff3cd; }
    [role=alert] { background: #fde2e1; }
    form { display: grid; gap: 10px; margin-top: 24px; }
    button { min-height: 48px; border: 1px solid #8792a2; border-radius: 8px; background: white; font: inherit; }
    button:first-child { border: 0; background: #4b44d6; color: white; font-weight: 600; }
    .item { display: flex; justify-content: space-between; gap: 16px; }
    a { padding: 12px; text-align: center; }
  </style>
</head>
<body>
  <header>Fake Stripe, for development. No money moves.</header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
