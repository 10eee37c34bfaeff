<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- In a browser, Firestore loads an image from google.com after a network error. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:"
    />
    <title>Porthole on the phone</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="screen"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
