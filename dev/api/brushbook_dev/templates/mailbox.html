<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev mailbox</title>
    <style>
      body { max-width: 44rem; margin: 0 auto; padding: 1rem; font: 16px/1.5 system-ui, sans-serif; }
      article { margin-top: 1.5rem; border-top: 1px solid silver; overflow-wrap: anywhere; }
      pre { font: inherit; white-space: pre-wrap; }
      iframe { width: 100%; height: 40rem; border: 1px solid silver; }
    </style>
  </head>
  <body>
    <h1>Dev mailbox</h1>
    <form>
      <label>Recipient <input type="email" name="to" value="{{ recipient }}" /></label>
      <button>Filter</button>
    </form>
    {% for mail in mails %}
    <article>
      <h2>{{ mail.subject }}</h2>
      <p>To {{ mail.to }}{% if mail.attachments %} · Attached: {{ mail.attachments | join(", ") }}{% endif %}</p>
      <pre>{{ mail.text }}</pre>
      <ul>
        {% for link in mail.links %}<li><a href="{{ link }}">{{ link }}</a></li>{% endfor %}
      </ul>
      {% if mail.html %}
      <details>
        <summary>HTML version</summary>
        <iframe title="HTML version" sandbox loading="lazy" srcdoc="{{ mail.html }}"></iframe>
      </details>
      {% endif %}
    </article>
    {% else %}
    <p>No mail yet.</p>
    {% endfor %}
  </body>
</html>
