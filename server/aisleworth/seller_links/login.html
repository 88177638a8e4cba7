<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="referrer" content="no-referrer" />
  <title>Link Amazon to Aisleworth</title>
  <style>
    body {
      display: grid;
      place-items: center;
      min-height: 100vh;
      margin: 0;
      background: linear-gradient(150deg, #5b52f0, #3730a3);
      font: 500 16px/1.5 system-ui, sans-serif;
    }
    main {
      max-width: 340px;
      margin: 16px;
      padding: 28px 24px;
      border-radius: 24px;
      background: #fff;
      color: #55647b;
    }
    h1 {
      margin: 0;
      color: #0f172a;
      font-size: 26px;
      font-weight: 800;
      line-height: 1.2;
    }
    a {
      display: block;
      margin: 20px 0;
      border-radius: 16px;
      background: #4f46e5;
      color: #fff;
      font-weight: 700;
      line-height: 52px;
      text-align: center;
      text-decoration: none;
    }
  </style>
  <main>
    <h1>Finish linking in Aisleworth</h1>
    <p>Your seller account is linked from the app, so that it connects to your own lists.</p>
    <a href="aisleworth://seller-link">Open Aisleworth</a>
    <small>On a computer? Open Aisleworth on your phone, go to Settings and link Amazon there.</small>
  </main>
</html>
