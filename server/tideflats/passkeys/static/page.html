<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Passkey · Tideflats</title>
    <link rel="stylesheet" href="/passkeys/page/page.css" />
    <script type="module" src="/passkeys/page/page.js"></script>
  </head>
  <body>
    <header>Tideflats</header>
    <main>
      <!-- The key-round icon of Lucide (ISC License). -->
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path
          d="M2.586 17.414A2 2 0 0 0 2 18.828V21a1 1 0 0 0 1 1h3a1 1 0 0 0 1-1v-1a1 1 0 0 1 1-1h1a1 1 0 0 0 1-1v-1a1 1 0 0 1 1-1h.172a2 2 0 0 0 1.414-.586l.814-.814a6.5 6.5 0 1 0-4-4z"
        />
        <circle cx="16.5" cy="7.5" r=".5" />
      </svg>
      <h1 id="title">Passkey</h1>
      <p id="description">One moment…</p>
      <p id="error" role="alert"></p>
      <button id="continue" type="button" hidden></button>
      <a id="return" hidden></a>
    </main>
  </body>
</html>
