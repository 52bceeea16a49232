.split.panel-last {
  grid-template-columns: minmax(0, 1fr) 380px;
}

@media (width < 860px) {
  .split.panel-last {
    grid-template-columns: minmax(0, 1fr);
  }
}

.action-bar {
  position: sticky;
  z-index: 5;
  bottom: 12px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 20px;
  padding: 12px 12px 12px 20px;
  /* The second shadow covers the content that scrolls through the gap below. */
  box-shadow:
    0 0 24px var(--shadow),
    0 24px 0 var(--background);
}

.action-bar > :first-child {
  flex: 1 1 160px;
}

.form-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 170px), 1fr));
  align-items: start;
  gap: 16px;
}

.paste-area {
  min-height: 252px;
  font-family: ui-monospace, monospace;
  tab-size: 14;
  white-space: pre;
}

.status-tile {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: inherit;
  text-decoration: none;
}

a.status-tile:hover {
  border-color: var(--accent);
}

.status-tile > :first-child {
  margin-bottom: 8px;
}

.transcript {
  position: relative;
  max-height: 460px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.transcript li > * {
  display: flex;
  align-items: baseline;
  gap: 12px;
  width: 100%;
  padding: 10px 12px;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  color: var(--text-muted);
  font-size: 1rem;
  overflow-wrap: anywhere;
}

.transcript button:hover {
  color: var(--text);
}

.transcript [aria-current='true'] {
  background: var(--accent-subtle);
  color: var(--text);
}

.transcript .caption {
  flex: none;
  min-width: 32px;
  font-variant-numeric: tabular-nums;
}

.audio-player {
  width: 100%;
}

.lineup-progress {
  margin: 8px 0 28px;
}

.lineup-marker {
  position: absolute;
  top: -4px;
  height: 18px;
  border-right: 2px solid var(--text);
  translate: -100%;
}

.lineup-marker .caption {
  position: absolute;
  top: 22px;
  right: -2px;
  white-space: nowrap;
}

.notice {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.notice h3 {
  margin-top: 2px;
  overflow-wrap: anywhere;
}

.content-photo {
  width: min(100%, 360px);
  border-radius: var(--radius-control);
}

.fact-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(120px, 45%), 1fr));
  gap: 16px;
}

.fact-list dd {
  font-weight: 600;
}

.prose {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  font-size: 1rem;
  line-height: 1.6;
}

.prose h2 {
  margin-top: 20px;
  font-size: 1.25rem;
}

.prose ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.dispatch-controls > * {
  flex: 1 1 auto;
}

.dispatch-controls label {
  padding-inline: 8px;
}

.action-bar > .banner {
  flex: 1 1 100%;
  margin-top: 8px;
}

.upload-help {
  gap: 8px;
}

.upload-help > .button {
  align-self: flex-start;
  margin-left: -8px;
}

.card-actions > .caption {
  margin-right: auto;
}

.card-actions {
  margin-top: 8px;
}

.filter-panel .search-field {
  flex: none;
}

@media (width < 640px) {
  .action-bar {
    position: static;
    gap: 8px 20px;
    padding: 16px;
    box-shadow: none;
  }

  .action-bar > :first-child,
  .card-actions > .caption {
    flex-basis: 100%;
  }

  .action-bar > .row,
  :is(.action-bar, .card-actions) .button {
    flex-grow: 1;
  }
}
