<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lintel development</title>
    <link rel="icon" href="/design/logo.svg" />
    <link rel="stylesheet" href="/tokens.css" />
    <link rel="stylesheet" href="/fonts/index.css" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/design/logo.svg" alt="" width="44" height="44" />
      <h1>Lintel <span>development</span></h1>
      <span id="connection" class="pill" role="status"></span>
    </header>
    <main>
      <section class="hero">
        <div>
          <h2 class="title">Answer your first call</h2>
          <ol id="steps"></ol>
        </div>
        <nav id="links" aria-label="Running parts"></nav>
      </section>
      <section>
        <h2>Sign-in codes and mail</h2>
        <ul id="mails" class="card" aria-live="polite"></ul>
        <h2>Test logins <span id="password"></span></h2>
        <ul id="logins" class="card"></ul>
      </section>
      <section id="properties"></section>
    </main>
  </body>
</html>
