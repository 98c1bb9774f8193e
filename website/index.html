<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Make your Home Safety account, start a plan, or accept an invite." />
    <link rel="icon" href="/favicon.png" />
    <title>Home Safety</title>
  </head>
  <body>
    <noscript>Please turn on JavaScript in your browser to use this site.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
