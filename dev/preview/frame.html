<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Drawerful phone preview</title>
    <link rel="icon" type="image/svg+xml" href="/app/icon.svg" />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e2e8f0;
      }
      iframe {
        width: min(390px, 100vw - 20px);
        height: min(844px, 100vh - 40px);
        border: 10px solid #1a202c;
        border-radius: 32px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2f3747;
        }
        iframe {
          border-color: #07080c;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/phone/" title="Drawerful at phone size"></iframe>
  </body>
</html>
