<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tallyfork</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bar clock"></div>
    <div class="system-bar signal"></div>
    <div class="system-bar home"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
