<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Short, true, warm stories about cities, to read and to hear." />
    <title>City Stories</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 560px;
        margin: 0 auto;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>City Stories needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
