<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Aisleworth</title>
    <link rel="icon" href="data:," />
    <script>
      window.opener?.postMessage(location.search, location.origin);
    </script>
  </head>
  <body>
    You can close this window.
  </body>
</html>
