<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <meta
      name="description"
      content="Dispatch boards, spins, ships and a private timebook for Tacoma’s longshore workers."
    />
    <title>Tideflats</title>
  </head>
  <body>
    <noscript>Tideflats needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
