<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porthole preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>
