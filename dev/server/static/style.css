:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #dbeafe;
  --text: #0f172a;
  --text-muted: #5b6b82;
  --primary: #4f46e5;
  --accent: #4f46e5;
  --accent-tint: #e8ecff;
  --danger: #be123c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --border: #27375a;
    --text: #f1f5f9;
    --text-muted: #a3b1c6;
    --accent: #a5b4fc;
    --accent-tint: #2b3163;
    --danger: #fb7185;
  }
}

* { box-sizing: border-box; margin: 0; }

body { background: var(--background); color: var(--text); font: 500 16px/1.4 Inter, system-ui, sans-serif; }

main { max-width: 1120px; margin: 0 auto; padding: 40px 16px; }

h1 { font-size: 26px; font-weight: 800; }

h2 { margin: 32px 0 12px; color: var(--text-muted); font-size: 12px; font-weight: 800; letter-spacing: 0.08em; text-transform: uppercase; }

h3 { display: -webkit-box; overflow: hidden; font-size: 15px; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }

small, .muted { color: var(--text-muted); font-weight: 500; }

label { font-size: 14px; font-weight: 600; }

button, input, .card { padding: 12px 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }

button, input { min-height: 52px; color: inherit; font: inherit; }

button { font-weight: 700; cursor: pointer; }

button:active { opacity: 0.7; }

.primary { border: 0; background: var(--primary); color: #ffffff; }

.badge { display: inline-block; padding: 4px 10px; border-radius: 8px; background: var(--accent-tint); color: var(--accent); font-size: 13px; font-weight: 700; }

.dialog { max-width: 420px; }

.dialog h1 { margin-top: 16px; }

.dialog form { display: grid; gap: 10px; margin-top: 24px; }

.dialog .cancel { margin-top: 10px; }

.account { display: grid; text-align: left; }

.permissions { margin-top: 24px; padding-left: 36px; line-height: 2.2; }

.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(300px, 1fr)); gap: 12px; }

.switch { display: flex; height: 52px; align-items: center; justify-content: space-between; cursor: pointer; }

.switch input { width: 22px; min-height: 22px; padding: 6px 10px; accent-color: var(--primary); }

.switch input[type='number'] { width: 96px; }

[role='alert'] { color: var(--danger); }

.mail-body { margin: 12px 0; font-size: 14px; white-space: pre-wrap; overflow-wrap: anywhere; }

.sample { display: grid; align-content: space-between; gap: 12px; padding: 16px; }

.sample header { display: flex; gap: 12px; }

.sample img { width: 56px; height: 56px; border-radius: 12px; }

/* A scanner needs dark bars on white in either color scheme. */
.sample figure { padding: 16px 16px 8px; border-radius: 12px; background: #ffffff; color: #000000; letter-spacing: 0.2em; text-align: center; }

::placeholder {
  color: var(--text-muted);
}
