<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sent mail and pushes · Kargha</title>
    <style>
      body { max-width: 1100px; margin: 0 auto; padding: 32px 20px; background: #faf6f0; color: #2e1f15; font: 15px/22px system-ui, sans-serif; }
      h1, h2 { font-family: Georgia, serif; font-weight: 600; }
      a { color: #33607f; }
      main { display: flex; flex-wrap: wrap; gap: 0 32px; }
      section { flex: 1 1 280px; min-width: 0; }
      section:first-child { flex-grow: 3; }
      .message { margin-bottom: 12px; padding: 16px; border: 1px solid #2e1f1521; border-radius: 16px; background: #fff; overflow-wrap: anywhere; }
      .muted { color: #6b5949; font-size: 13px; }
      summary { cursor: pointer; }
      iframe { width: 100%; height: 560px; margin-top: 12px; border: 0; border-radius: 12px; }
    </style>
  </head>
  <body>
    <h1>Sent mail and pushes</h1>
    <p class="muted">What the server at {{ api_url }} has sent, newest first. <a href="/">Refresh</a></p>
    <main>
      <section>
        <h2>Mail</h2>
        {% for email in emails %}
        <details class="message" {% if loop.first %}open{% endif %}>
          <summary>
            <strong>{{ email.subject }}</strong><br />
            <span class="muted">{{ email.recipients | join(", ") }} · {{ email.received_at.strftime("%H:%M:%S UTC") }}</span>
          </summary>
          <iframe title="{{ email.subject }}" sandbox loading="lazy" srcdoc="{{ email.html }}"></iframe>
        </details>
        {% else %}
        <p class="muted">No mail yet. Ask for a sign-in code in the app.</p>
        {% endfor %}
      </section>
      <section>
        <h2>Pushes</h2>
        {% for push in pushes %}
        <div class="message">
          <strong>{{ push.message.title }}</strong><br />
          {{ push.message.body }}<br />
          <span class="muted">{{ push.message.to }} · {{ push.received_at.strftime("%H:%M:%S UTC") }}</span>
        </div>
        {% else %}
        <p class="muted">No pushes yet. Allow notifications in the app, then move an order to its next stage.</p>
        {% endfor %}
      </section>
    </main>
  </body>
</html>
