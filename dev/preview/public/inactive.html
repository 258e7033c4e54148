<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tailspan</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body class="inactive-tab">
    <p>Tailspan is now running in another tab.</p>
    <a href="/">Run it here instead</a>
  </body>
</html>
