<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porthole on the watch</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="screen"></div>
    <script type="module" src="./watch/main.tsx"></script>
  </body>
</html>
