<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f0e6d2;
      }
      #root {
        display: flex;
        height: 100%;
      }
      :focus-visible {
        outline: 3px solid #4a5d23;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Cemetery Plot Records needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
