<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hushpop</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="tailwind.css" />
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <template id="app-template">
      <div id="root">
        <p class="loading">Building Hushpop. The first time takes about a minute.</p>
      </div>
      <script src="index.bundle?platform=web"></script>
    </template>

    <template id="desktop-template">
      <main class="desktop">
        <iframe title="Hushpop" allow="autoplay"></iframe>
        <aside>
          <h1>Hushpop</h1>
          <p>A browser preview of the phone app. Its data stays in this browser.</p>
          <button data-command="pressBack">Press the back button</button>
          <button data-command="loadSampleData">Load sample data (PIN 2468)</button>
          <button data-command="resetData">Reset to a fresh install</button>
          <label><input type="checkbox" /> Fail every write</label>
          <p>To unlock, hold the mouse button on the bottom-left corner for 2 seconds.</p>
        </aside>
      </main>
    </template>

    <script src="page.js"></script>
  </body>
</html>
