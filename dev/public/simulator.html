<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Velotrend</title>
    <script src="/layout.js"></script>
    <link rel="stylesheet" href="/desk.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <main class="stand">
      <div class="handset"><iframe title="Velotrend" allow="autoplay"></iframe></div>
    </main>
    <!-- The page in the frame draws the panel here. -->
    <aside id="panel" aria-label="Simulator"></aside>
    <script>
      const fit = () => {
        const scale = (innerHeight - 32) / document.querySelector('.handset').offsetHeight;
        document.body.style.setProperty('--scale', Math.min(1, scale));
      };
      fit();
      addEventListener('resize', fit);
      document.querySelector('iframe').src = `/${location.search}`;
    </script>
  </body>
</html>
