:root {
  --header-height: 64px;
  --control-height: 44px;
  --radius-control: 10px;
  --radius-card: 12px;
  --outline: 1px solid var(--border);
  scroll-padding-block: 96px;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem / 1.47 system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul {
  margin: 0;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: 1rem;
}

a {
  color: var(--accent);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[data-tone] {
  --tone: var(--text-muted);
  --tone-subtle: var(--surface-raised);
}

[data-tone='accent'] {
  --tone: var(--accent);
  --tone-subtle: var(--accent-subtle);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-subtle: var(--success-subtle);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-subtle: var(--warning-subtle);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-subtle: var(--danger-subtle);
}

.figure {
  font-size: clamp(2rem, 10vw, 2.75rem);
  font-weight: 700;
  line-height: 1.18;
  letter-spacing: -0.02em;
  font-variant-numeric: tabular-nums;
}

.value {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.27;
  font-variant-numeric: tabular-nums;
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
  line-height: 1.38;
}

span.caption {
  display: block;
}

.muted {
  color: var(--text-muted);
}

.accent {
  color: var(--accent);
}

.plain-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.spinner {
  animation: rotate 0.9s linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
