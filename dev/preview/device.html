<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>Child Meal Menu</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./theme.css" />
    <link rel="stylesheet" href="./device/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen"><img src="./favicon.svg" alt="" width="120" height="120" /></div>
    <div id="status-bar" aria-hidden="true">
      <svg
        width="72"
        height="14"
        viewBox="0 0 72 14"
        fill="none"
        stroke="currentColor"
        stroke-linecap="round"
      >
        <g class="signal-icons">
          <path d="M2 11.5v-1.5M6.5 11.5v-4M11 11.5v-6.5M15.5 11.5v-9" stroke-width="3" />
          <path
            d="M24 5a10 10 0 0 1 14 0M27 8.4a5.7 5.7 0 0 1 8 0M30.5 11.7h1"
            stroke-width="2.2"
          />
        </g>
        <rect x="45.5" y="1.5" width="22" height="11" rx="3.5" opacity="0.5" />
        <rect x="47.5" y="3.5" width="15" height="7" rx="1.5" fill="currentColor" />
        <path d="M69.8 5.7v2.6" stroke-width="1.5" opacity="0.5" />
      </svg>
    </div>
    <div id="home-indicator"></div>
    <script type="module" src="./device/main.tsx"></script>
  </body>
</html>
