<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Authorize Ringwear</title>
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header><strong>Fake Discogs</strong><span>Development only</span></header>
    <form method="post">
      <main>
        <h1>Let Ringwear read your collection?</h1>
        <p>Ringwear will see your username and the items, grades and notes in your collection.</p>
        <fieldset>
          <legend>Choose an account</legend>
          <div class="card">
            {% for account in accounts %}
            <label class="row">
              {% if loop.first %}
              <input type="radio" name="username" value="{{ account.username }}" checked />
              {% else %}
              <input type="radio" name="username" value="{{ account.username }}" />
              {% endif %}
              <span class="grow">
                <strong>{{ account.username }}</strong>
                <small>{{ account.description }}</small>
              </span>
              <small>{{ "{:,}".format(account.items | length) }} items</small>
            </label>
            {% endfor %}
          </div>
        </fieldset>
      </main>
      <footer>
        <button name="decision" value="authorize" class="primary">Authorize</button>
        <button name="decision" value="decline">Decline</button>
      </footer>
    </form>
  </body>
</html>
