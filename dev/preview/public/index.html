<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aisleworth</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/fakes.css" />
    <script>
      const MAX_PHONE_WIDTH_PX = 500;
      if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
        location.replace('/desktop');
      }
    </script>
    <script defer src="/dev/preview/index.bundle?platform=web"></script>
  </head>
  <body>
    <div id="root">
      <p class="bundle-status">Loading. The first build takes a minute.</p>
    </div>
  </body>
</html>
