<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Jornada</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: slategray;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
      }
      /* A desktop window shows the app at the size of a phone. */
      @media (min-width: 600px) {
        #root {
          max-width: 390px;
          max-height: 844px;
          border-radius: 24px;
          overflow: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
