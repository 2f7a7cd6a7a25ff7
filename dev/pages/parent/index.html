<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parent simulator · Chalkpost</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/pages/shared/theme.css" />
    <link rel="stylesheet" href="/dev/pages/parent/styles.css" />
    <script type="module" src="/dev/pages/parent/main.js"></script>
  </head>
  <body>
    <header class="masthead">
      <h1>Parent simulator</h1>
      <p>Open the staff app beside this page, and watch its counts and ticks move.</p>
    </header>
    <main class="columns">
      <div class="stack controls">
        <section class="card">
          <h2>Act as a whole class</h2>
          <label
            >Class
            <select id="class-select"></select
          ></label>
          <button id="open-entry-button" class="button">Five parents open the latest entry</button>
          <button id="acknowledge-entry-button" class="button secondary">
            Five parents acknowledge it
          </button>
          <p id="class-status" class="notice success" role="status"></p>
        </section>
        <form id="sign-in-form" class="card">
          <h2>Sign in as another parent</h2>
          <label>E-mail <input name="email" type="email" autocomplete="username" required /></label>
          <label
            >Password
            <input name="password" type="password" autocomplete="current-password" required
          /></label>
          <button class="button">Sign in</button>
          <button id="password-link-button" class="button secondary" type="button">
            Mail a password link
          </button>
          <p id="sign-in-status" class="notice success" role="status"></p>
        </form>
      </div>
      <section class="card controls">
        <h2>Pick a parent</h2>
        <div id="parent-list" class="stack"></div>
      </section>
      <section id="phone" aria-label="The parent's phone"></section>
    </main>
    <p id="error-message" class="notice error" role="alert"></p>
    <dialog id="photo-viewer">
      <form class="stack" method="dialog">
        <img alt="Full-size photo" /><button class="button">Close</button>
      </form>
    </dialog>
  </body>
</html>
