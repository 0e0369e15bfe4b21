<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Authenticator preview</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/inter.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/renderer.css" />
    <link rel="stylesheet" href="/systemUi.css" />
  </head>
  <body>
    <main id="screen">
      <div id="app">
        <p id="loading">Building the preview. The first build can take a minute.</p>
      </div>
      <div id="system-ui"></div>
    </main>
    <aside id="panel" aria-label="Simulated device"></aside>
    <script>
      const query = new URLSearchParams(location.search);
      document.documentElement.classList.toggle('frameless', query.get('frame') === 'none');
      document.documentElement.classList.toggle('mac', query.get('mac') === '1');

      const mode = query.get('bundle') === 'production' ? 'dev=false&minify=true' : 'dev=true';
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&${mode}`;
      script.onerror = () => {
        const textContent = 'The build failed. See the terminal.';
        Object.assign(document.getElementById('loading'), { role: 'alert', textContent });
      };
      document.head.append(script);
    </script>
  </body>
</html>
