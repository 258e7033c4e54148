<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tailspan</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
