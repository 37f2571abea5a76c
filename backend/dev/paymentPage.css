:root {
  color-scheme: light dark;
  --background: #f5f5f5;
  --surface: #ffffff;
  --surface-inverse: #111111;
  --on-inverse: #ffffff;
  --border: #e5e7eb;
  --text: #111111;
  --text-muted: #626977;
  --accent: #ffc933;
  --warning: #8a4b08;
  --warning-tint: #fef3c7;
  --danger: #b42318;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0b0c;
    --surface: #18181b;
    --surface-inverse: #232327;
    --border: #2e2e33;
    --text: #fafafa;
    --text-muted: #a1a1aa;
    --warning: #fcd34d;
    --warning-tint: #382b0a;
    --danger: #fda29b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 440px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 16px;
}

h1 {
  font-size: 22px;
  font-weight: 800;
}

h1 span {
  color: var(--text-muted);
  font-size: 16px;
  font-weight: 400;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 14px;
}

.notice span {
  display: block;
}

.total {
  padding: 20px;
  border-radius: 24px;
  background: var(--surface-inverse);
  color: var(--on-inverse);
}

.total strong {
  color: var(--accent);
  font-size: 36px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}

dl {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

dt {
  color: var(--text-muted);
  font-size: 14px;
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

form,
footer {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

.button {
  min-height: 56px;
  padding: 15px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.primary {
  border-color: transparent;
  background: var(--text);
  color: var(--background);
}

.danger {
  border-color: transparent;
  background: none;
  color: var(--danger);
}
