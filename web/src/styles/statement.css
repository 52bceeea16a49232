.statement {
  gap: 24px;
}

.statement h2 {
  font-size: 1.25rem;
}

.statement-table {
  overflow-x: auto;
}

.statement-table :is(th, td) {
  padding: 6px 8px;
  border-bottom: var(--outline);
}

.statement-table td:not([data-format='wrap']) {
  white-space: nowrap;
}

.statement-table tfoot td {
  border-bottom: 0;
  font-weight: 700;
}

.statement-table td:first-child {
  width: 22%;
}

.statement-table td[data-format='number'] {
  width: 13%;
}

/* On a phone the tables take the page's whole width, so that Gross stays in view. */
@media screen and (width < 520px) {
  .card.statement {
    padding: 0;
    border: 0;
    background: none;
  }

  .statement-table table {
    font-size: 0.75rem;
  }

  .statement-table :is(th, td) {
    padding-inline: 3px;
  }

  .statement-table tr > td:first-child {
    white-space: normal;
  }
}
