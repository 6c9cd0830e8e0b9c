<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Crestline</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./preview.css" />
    <link rel="stylesheet" href="./desktop.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="desktop">
      <main class="desktop">
        <iframe title="Crestline"></iframe>
        <aside>
          <h1>Crestline</h1>
          <p>
            A browser preview of the phone app. It starts with sample routes and sample weather.
          </p>
          <dl>
            <dt>Import</dt>
            <dd>Drop a GPX, KML or KMZ file on the app.</dd>
            <dt>Profile</dt>
            <dd>Open a route and drag its figures up.</dd>
            <dt>Waypoint</dt>
            <dd>Click and hold the map.</dd>
            <dt>Back</dt>
            <dd>Press Escape.</dd>
          </dl>
          <p>The map background needs the internet.</p>
        </aside>
      </main>
    </template>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
