<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Velotrend</title>
    <script src="/layout.js"></script>
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root">
      <p class="starting">Starting Velotrend. The first build takes about half a minute.</p>
    </div>
    <div id="system"></div>
  </body>
</html>
