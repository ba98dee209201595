<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Seatmate preview</title>
    <link rel="icon" href="/static/core/icon.png" />
    <script>
      // A narrow window has no room for the switches, so it shows only the app.
      if (innerWidth < 760) location.replace('/phone.html');
    </script>
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        height: 100dvh;
        margin: 0;
        background: #d5dbd8;
        color: #18211d;
        font:
          15px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 96dvh);
        border: 0;
        border-radius: 44px;
        background: #eef2f0;
        box-shadow: 0 16px 48px #18211d33;
      }
      aside {
        width: 280px;
        overflow-wrap: anywhere;
      }
      h1,
      h2 {
        margin: 24px 0 8px;
        font-size: 17px;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin: 8px 0;
      }
      select,
      button {
        min-width: 140px;
        padding: 6px;
        border: 0;
        border-radius: 8px;
        background: #ffffff;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Seatmate" src="/phone.html"></iframe>
    <aside id="control-panel"></aside>
  </body>
</html>
