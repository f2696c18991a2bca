<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>Child Meal Menu</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./theme.css" />
    <link rel="stylesheet" href="./page/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./page/main.tsx"></script>
  </body>
</html>
