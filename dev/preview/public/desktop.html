<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aisleworth</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        height: 100vh;
        margin: 0;
        background: #64748b;
      }
      iframe {
        width: 100%;
        height: 100%;
        margin: auto;
        border: 0;
      }
      @media (width > 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 40px;
          box-shadow: 0 24px 64px #0f172a80;
        }
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a phone's window size and contains its modals. -->
    <iframe src="/" title="Aisleworth"></iframe>
  </body>
</html>
