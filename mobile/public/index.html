<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f6f4f9;
      }
      #root {
        display: flex;
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      [data-press-target]:not([aria-disabled]):active {
        opacity: 0.7;
        transform: scale(0.985);
      }
      :focus-visible {
        outline-style: solid;
        outline-width: 3px;
        outline-offset: 2px;
      }
      [role='main'] div[tabindex='0']:not([role]):focus-visible {
        outline-offset: -3px;
      }
      [role='dialog'] [tabindex='-1']:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0a14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Home Safety needs JavaScript. Please turn it on in your browser.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
