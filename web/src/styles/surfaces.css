.card {
  min-width: 0;
  padding: 20px;
  border: var(--outline);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card.list {
  padding: 0;
  overflow: hidden;
}

.list-row {
  position: relative;
  display: grid;
  grid-template:
    'tile title trailing chevron'
    'tile subtitle trailing chevron' / auto minmax(0, 1fr) auto auto;
  align-content: center;
  align-items: center;
  width: 100%;
  min-height: 64px;
  padding: 10px 16px;
  outline-offset: -2px;
}

.list-row > .tile {
  grid-area: tile;
  margin-right: 12px;
}

.list-row-subtitle {
  grid-area: subtitle;
  align-self: start;
  overflow-wrap: anywhere;
}

.list-row-chevron {
  grid-area: chevron;
  margin-left: 12px;
}

.list-note {
  margin: 0 16px;
  padding: 16px 0;
  border-top: var(--outline);
}

.list > * + .list-row::before {
  content: '';
  position: absolute;
  inset: 0 16px auto;
  border-top: var(--outline);
}

button.list-row:is(:hover, :active) {
  background: color-mix(in srgb, var(--surface-raised) 55%, transparent);
}

button.list-row[aria-current='true'] {
  background: var(--accent-subtle);
}

.list-row-title {
  display: flex;
  grid-area: title / title / subtitle / title;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  font-size: 1rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.list-row-title:has(+ .list-row-subtitle) {
  grid-area: title;
  align-self: end;
}

.list-row-trailing {
  grid-area: trailing;
  margin-left: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.list-row:has(.list-row-detail) {
  grid-template-areas:
    'tile title trailing chevron'
    'tile subtitle detail chevron';
}

.list-row-detail {
  grid-area: detail;
  margin-left: 12px;
  text-align: end;
}

/* On a phone the subtitle takes the full width, under the trailing value. */
@media (width < 480px) {
  .list-row:has(.list-row-subtitle) {
    grid-template-areas:
      'tile title trailing chevron'
      'tile subtitle subtitle chevron'
      'tile detail detail chevron';
  }

  .list-row-detail {
    margin-left: 0;
    text-align: start;
  }

  .list-row-chevron {
    display: none;
  }
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  min-width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  background: var(--surface-raised);
  font-size: 1rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  text-align: center;
}

.tile svg {
  color: var(--accent);
}

.tile small {
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-weight: 600;
}

.pill,
.dot-label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}

.pill {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.color-dot {
  display: inline-block;
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 500;
}

.banner > svg {
  margin-top: 1px;
}

.banner ul {
  display: grid;
  gap: 2px;
  max-height: 220px;
  margin-top: 4px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.banner-action {
  margin: -12px -16px;
  padding: 12px 16px;
  font-weight: 700;
}

.summary-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}

.summary-bar {
  display: flex;
  margin-top: 12px;
  text-align: center;
}

.summary-bar > div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0 4px;
}

.summary-bar > div + div {
  border-left: var(--outline);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 16px;
  text-align: center;
}

.empty-state h2 {
  font-size: 1.25rem;
}

.empty-state p {
  max-width: 420px;
  margin-bottom: 8px;
  overflow-wrap: anywhere;
}

.empty-state-icon {
  display: grid;
  place-content: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 20px;
  background: var(--accent-subtle);
  color: var(--accent);
}

.prompt-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  width: min(100%, 440px);
  margin: 5vh auto;
  padding: clamp(20px, 5vw, 32px);
  border-radius: 20px;
}

.prompt-card p.muted {
  margin-top: 6px;
}

.skeleton > * {
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton-lines {
  width: 45%;
  height: 30px;
  border-top: 12px solid var(--surface-raised);
  border-bottom: 8px solid var(--surface-raised);
  border-radius: 4px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.dialog {
  width: 580px;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 24px);
  padding: 0;
  border: var(--outline);
  border-radius: 20px;
  background: var(--background);
  color: inherit;
  box-shadow: 0 24px 64px var(--shadow);
  overscroll-behavior: contain;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog[data-size='small'] {
  width: 440px;
}

.dialog[data-size='drawer'] {
  width: 300px;
  height: 100dvh;
  max-height: none;
  margin: 0;
  border-radius: 0;
}

.dialog-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 68px;
  padding: 12px 12px 4px 24px;
}

.dialog-header h2 {
  min-width: 0;
  font-size: 1.25rem;
  line-height: 1.3;
}

.dialog-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 4px 24px 24px;
}

.dialog[data-size='drawer'] .dialog-body {
  padding-inline: 12px;
}

.toast-region {
  position: fixed;
  z-index: 30;
  inset: auto 16px 24px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 18px;
  border-radius: var(--radius-card);
  background: var(--text);
  color: var(--background);
  box-shadow: 0 8px 32px var(--shadow);
  font-weight: 600;
}

.banner a {
  color: inherit;
}
