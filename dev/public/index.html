<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/favicon.png" />
    <title>Tipan</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #334155;
      }
      /* A phone-width column on a wide window; a touch screen gets all of its width. */
      #root {
        display: flex;
        height: 100%;
        margin: auto;
        overflow: hidden;
      }
      @media (min-width: 600px) and (pointer: fine) {
        #root {
          max-width: 400px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
