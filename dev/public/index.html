<!doctype html>
<html lang="en" style="background: #0f0e17; color-scheme: dark">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Dozemark</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
