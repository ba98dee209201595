<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Seatmate</title>
    <link rel="icon" href="/static/core/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* Metro serves a project file at /assets/<path>. */
      @font-face {
        font-family: BricolageGrotesque-Regular;
        src: url(/assets/assets/fonts/BricolageGrotesque-Regular.ttf);
      }
      @font-face {
        font-family: BricolageGrotesque-Medium;
        src: url(/assets/assets/fonts/BricolageGrotesque-Medium.ttf);
      }
      @font-face {
        font-family: BricolageGrotesque-SemiBold;
        src: url(/assets/assets/fonts/BricolageGrotesque-SemiBold.ttf);
      }
      @font-face {
        font-family: BricolageGrotesque-Bold;
        src: url(/assets/assets/fonts/BricolageGrotesque-Bold.ttf);
      }
      @font-face {
        font-family: JetBrainsMono-Regular;
        src: url(/assets/assets/fonts/JetBrainsMono-Regular.ttf);
      }
      @font-face {
        font-family: JetBrainsMono-Medium;
        src: url(/assets/assets/fonts/JetBrainsMono-Medium.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
    </style>
    <script type="module">
      import { GlobalWorkerOptions } from '/pdfjs/pdf.min.mjs';
      GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
    </script>
    <script defer src="/app.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
