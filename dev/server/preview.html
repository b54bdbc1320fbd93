<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tabstop</title>
    <link rel="icon" href="data:," />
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
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid #f4512a80;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/bundle/index.js"></script>
    <script>
      new EventSource('/reloads').onmessage = () => location.reload();
    </script>
  </body>
</html>
