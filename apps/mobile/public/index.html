<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fef7ed;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
      #root {
        display: flex;
        position: relative;
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* Each paragraph takes the direction of its own first word. */
      [dir='auto'] {
        unicode-bidi: plaintext;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
