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
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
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
