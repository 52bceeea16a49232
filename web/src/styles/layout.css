.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row.spread {
  justify-content: space-between;
}

.row.end {
  justify-content: flex-end;
}

.stack,
.section,
.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.grow {
  flex: 1;
  min-width: 0;
}

.site {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
}

/* A browser that was signed out from elsewhere must not keep showing the account's data. */
main[data-concealed='true'],
main[data-concealed='true'] dialog {
  visibility: hidden;
}

.skip-link {
  position: fixed;
  z-index: 20;
  inset: 8px auto auto 8px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--surface-raised);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.site-header {
  position: sticky;
  z-index: 10;
  top: 0;
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--header-height);
  padding: 0 24px;
  border-bottom: var(--outline);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  margin-right: 16px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.logo {
  fill: var(--accent-fill);
}

.logo path {
  fill: none;
  stroke: var(--on-accent-fill);
  stroke-linecap: round;
  stroke-linejoin: round;
}

.site-nav {
  display: flex;
  gap: 2px;
}

.nav-link {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.nav-link:hover {
  background: var(--surface-raised);
  color: var(--text);
}

.nav-link.active {
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.nav-list .nav-link {
  gap: 12px;
  min-height: 32px;
}

.nav-list .nav-link.active {
  background: var(--accent-subtle);
  color: var(--accent);
}

.nav-title {
  padding: 12px 12px 2px;
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 24px;
  padding: 16px 24px;
  border-top: var(--outline);
}

.desk {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  height: 100%;
}

.desk-sidebar {
  border-right: var(--outline);
}

.desk-sidebar nav {
  position: sticky;
  top: var(--header-height);
  max-height: calc(100dvh - var(--header-height));
  padding: 16px 12px;
  overflow-y: auto;
}

.page {
  width: 100%;
  max-width: 1200px;
  margin: 0 auto;
  padding: 32px;
}

.page-narrow {
  max-width: 800px;
}

/* Titles on the desk line up whatever the width of the page. */
.desk .page {
  margin-left: 0;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 4px;
}

.page-heading {
  display: grid;
  flex: 1 1 280px;
  gap: 4px;
  min-width: 0;
}

.back-link {
  display: flex;
  align-items: center;
  justify-self: start;
  min-height: 28px;
  margin-left: -4px;
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

.section {
  gap: 8px;
}

.section-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 2px 0;
}

.toolbar > .button:last-child {
  margin-left: auto;
}

/* A side panel that stays in view, then the main column. */
.split {
  display: grid;
  grid-template-columns: 360px minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}

.halves {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 16px 24px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr));
  gap: 16px;
}

@media (width >= 1160px) {
  .narrow-only {
    display: none;
  }

  .sticky-panel {
    position: sticky;
    top: calc(var(--header-height) + 24px);
  }
}

@media (width < 1160px) {
  .wide-only {
    display: none;
  }

  .desk {
    display: block;
  }

  .site-header {
    gap: 4px;
    padding: 0 8px;
  }

  .nav-list .nav-link {
    min-height: var(--control-height);
    font-size: 0.9375rem;
  }
}

@media (width < 860px) {
  .page {
    padding: 20px 16px;
  }

  .split {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
}

@media (width < 520px) {
  :is(.page-header > .row, .toolbar, .hero-text .row) > * {
    flex-grow: 1;
  }

  .page-header > .row {
    width: 100%;
  }
}
