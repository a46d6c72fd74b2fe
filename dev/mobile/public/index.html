<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dollar Docket</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* preview-font.ts loads Inter, which stands in for the phone's system font. */
      #root * {
        font-family: -apple-system, BlinkMacSystemFont, 'Preview Inter', sans-serif;
        scrollbar-width: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
