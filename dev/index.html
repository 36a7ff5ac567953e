<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Watch Accuracy</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: gray;
      }
      #root {
        display: flex;
        height: 100dvh;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
