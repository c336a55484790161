<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inbox</title>
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header><strong>Fake mail</strong><span>Development only</span></header>
    <main>
      <h1>Inbox</h1>
      <p>Everything the server has sent, newest first. Reload to check for more.</p>
      <div class="card">
        {% for message in messages %}
        <article class="row">
          <div class="grow">
            <strong>{{ message.subject }}</strong>
            <small>
              To {{ message.recipients | join(", ") }} at
              <time>{{ message.received_at.astimezone().strftime("%H:%M:%S") }}</time>
            </small>
            <pre>{{ message.body }}</pre>
          </div>
        </article>
        {% else %}
        <div class="row">No mail yet. Ask for a sign-in code in the app.</div>
        {% endfor %}
      </div>
    </main>
  </body>
</html>
