:root {
  color-scheme: light;
  --background: #f6f7f8;
  --text: #111827;
  --text-muted: #5b6472;
  --accent: #00707a;
  --accent-subtle: #dbf8fa;
  --accent-fill: #19dce8;
  --on-accent-fill: #04282b;
  --danger: #b91c1c;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --background: #121212;
  --text: #f2f2f3;
  --text-muted: #a1a1aa;
  --accent: #19dce8;
  --accent-subtle: #0e3337;
  --danger: #f87171;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 -apple-system, Roboto, system-ui,
    sans-serif;
}

header {
  padding: 16px;
  font-size: 20px;
  font-weight: 700;
}

main {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: min(100%, 400px);
  margin: auto;
  padding: 0 32px 96px;
  text-align: center;
}

svg {
  width: 40px;
  margin: 0 auto 8px;
  padding: 24px;
  border-radius: 24px;
  background: var(--accent-subtle);
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin: 0;
  font-size: 22px;
}

p {
  margin: 0;
  color: var(--text-muted);
}

#error {
  color: var(--danger);
}

button,
a {
  padding: 14px;
  border: 0;
  border-radius: 12px;
  color: var(--accent);
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button {
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

button:disabled,
button:active,
a:active {
  opacity: 0.6;
}
