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
  padding: 16px clamp(16px, 4vw, 24px);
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

@media (width < 1160px) {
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
