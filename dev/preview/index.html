<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Porthole preview</title>
  </head>
  <body>
    <iframe title="Watch" src="/watch.html" width="227" height="227"></iframe>
    <iframe title="Phone" src="/phone.html" width="390" height="780"></iframe>
  </body>
</html>
