.card {
  min-width: 0;
  padding: clamp(16px, 4vw, 20px);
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

/* A long list lays out only the rows in view. */
.list-row:nth-child(n + 20) {
  contain-intrinsic-height: auto 44px;
  content-visibility: auto;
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

  .list-row {
    padding-inline: 12px;
  }

  .list > * + .list-row::before {
    inset-inline: 12px;
  }

  .list-row-title {
    font-size: 0.9375rem;
  }

  .list-row .value {
    font-size: 1.125rem;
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

.summary-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}

.summary-card > .row {
  flex-wrap: nowrap;
}

.summary-bar {
  display: flex;
  flex-wrap: wrap;
  row-gap: 12px;
  overflow: hidden;
  text-align: center;
}

.summary-card > .summary-bar {
  margin-top: 12px;
}

.summary-bar > div {
  display: flex;
  flex: 1 1 72px;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0 4px;
}

/* The divider falls outside the bar, and is clipped, at the start of each line. */
.summary-bar > div + div {
  box-shadow: -1px 0 var(--border);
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
