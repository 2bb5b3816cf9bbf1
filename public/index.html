<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>Rodavía</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The scanner shows the camera's whole picture, and never mirrors the text that it is reading. */
      #root video {
        object-fit: contain;
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Rodavía necesita JavaScript. Rodavía needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
