<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="referrer" content="no-referrer" />
  <meta name="theme-color" content="#5b52f0" />
  <link rel="icon" href="data:," />
  <title>$title · Aisleworth</title>
  <style>
    :root {
      color-scheme: light dark;
      --surface: #fff;
      --border: #e4e9f2;
      --text: #0f172a;
      --text-muted: #55647b;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --surface: #0f172a;
        --border: #2c3a52;
        --text: #f1f5f9;
        --text-muted: #a3b1c6;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      display: grid;
      place-content: center;
      gap: 28px;
      min-height: 100dvh;
      padding: 32px 16px;
      background: linear-gradient(150deg, #5b52f0, #3730a3);
      font: 500 1rem/1.5 Inter, system-ui, sans-serif;
      text-align: center;
      text-wrap: balance;
    }
    header {
      display: grid;
      justify-items: center;
      gap: 8px;
      color: #fff;
      font-size: 2rem;
      font-weight: 900;
      letter-spacing: -0.03em;
    }
    main {
      max-width: 420px;
      padding: 28px 24px 24px;
      border-radius: 24px;
      background: var(--surface);
      color: var(--text-muted);
    }
    h1 {
      margin-bottom: 10px;
      color: var(--text);
      font-size: 1.375rem;
      font-weight: 800;
      letter-spacing: -0.02em;
      line-height: 1.25;
    }
    a {
      display: block;
      margin: 24px 0;
      padding: 14px;
      border-radius: 16px;
      outline-offset: 3px;
      background: #4f46e5;
      color: #fff;
      font-weight: 700;
      text-decoration: none;
    }
    a:hover,
    a:active {
      background: #4338ca;
    }
    footer {
      padding-top: 20px;
      border-top: 1px solid var(--border);
      font-size: 0.875rem;
    }
  </style>
  <header>
    <svg width="88" height="88" viewBox="0 0 104 104" fill="#fff" aria-hidden="true">
      <rect width="104" height="104" rx="29" opacity="0.16" />
      <rect x="22" y="60" width="7" height="20" rx="2" />
      <rect x="33" y="52" width="4" height="28" rx="2" />
      <rect x="41" y="44" width="9" height="36" rx="2" />
      <rect x="54" y="37" width="4" height="43" rx="2" />
      <rect x="62" y="31" width="5" height="49" rx="2" />
      <rect x="71" y="22" width="11" height="58" rx="2" fill="#34d399" />
    </svg>
    Aisleworth
  </header>
  <main>
    <h1>$title</h1>
    <p>$message</p>
    <a href="$app_url">Open Aisleworth</a>
    <footer>$footnote</footer>
  </main>
</html>
