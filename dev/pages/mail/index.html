<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mail catcher · Chalkpost</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/pages/shared/theme.css" />
    <link rel="stylesheet" href="/dev/pages/mail/styles.css" />
    <script type="module" src="/dev/pages/mail/main.js"></script>
  </head>
  <body>
    <header class="masthead">
      <h1>Mail catcher</h1>
      <p>Every mail that Chalkpost sends stops here, and is kept until the next restart.</p>
    </header>
    <main class="columns">
      <section id="inbox" class="card">
        <h2>Inbox</h2>
        <p id="connection-error" class="notice error" role="alert"></p>
        <p id="empty-message" class="muted">
          No mail yet. Try “Forgot password” in the app, or invite a member of staff as the admin.
        </p>
        <div id="mail-list" class="stack"></div>
      </section>
      <iframe id="mail-body" title="Selected mail" hidden></iframe>
    </main>
  </body>
</html>
