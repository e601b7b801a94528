<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Basketball Referee for Wear OS</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <!-- Grey, to show where the round screen ends. -->
    <div id="root" style="background: #2c2f35"></div>
    <script type="module" src="./watch.ts"></script>
  </body>
</html>
