<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#E6FFFB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1220" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #e6fffb;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
        }
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app draws. */
      #root:empty::before {
        content: '';
        width: 160px;
        height: 160px;
        margin: auto;
        border-radius: 50%;
        background:
          url('/mark.png') center / contain,
          linear-gradient(135deg, #14b8a6, #0f766e 55%, #115e59);
      }
      noscript {
        position: absolute;
        inset: auto 20px 20%;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to see departures and tickets.</noscript>
    <div id="root"></div>
  </body>
</html>
