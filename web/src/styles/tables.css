table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

th {
  text-align: start;
}

thead th {
  padding: 10px 16px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

:is(th, td)[data-format='number'] {
  text-align: end;
}

.card.table-frame {
  position: relative;
  padding: 0;
  overflow-x: auto;
}

.data-table td {
  height: 49px;
  padding: 8px 16px;
  border-top: var(--outline);
}

.data-table td:first-child {
  font-weight: 600;
}

.data-table td:not([data-format='long'], [data-format='wrap']) {
  white-space: nowrap;
}

.data-table td:is([data-format='long'], [data-format='wrap']) > div {
  min-width: 140px;
  overflow-wrap: anywhere;
}

.data-table td[data-format='long'] > div {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.data-table tbody tr:hover {
  background: color-mix(in srgb, var(--surface-raised) 40%, transparent);
}

.data-table td.table-actions {
  width: 0;
  padding: 2px 8px;
}

.table-actions > div {
  display: flex;
  align-items: center;
  justify-content: flex-end;
}

/* On a phone each row becomes a card of labelled values. */
@media screen and (width < 640px) {
  .data-table,
  .data-table tbody,
  .data-table tr {
    display: block;
  }

  .data-table thead {
    display: none;
  }

  .data-table tr {
    padding: 12px 16px;
  }

  .data-table tr + tr {
    border-top: var(--outline);
  }

  .data-table tbody td[data-header] {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    height: auto;
    padding: 2px 0;
    border: 0;
    text-align: end;
    white-space: normal;
  }

  .data-table tbody td[data-header] > div {
    min-width: 0;
  }

  /* An end-aligned line would lose its ellipsis. */
  .data-table td[data-format='long'] > div {
    text-align: start;
  }

  .data-table td[data-header]:not(:first-child)::before {
    content: attr(data-header);
    flex: none;
    color: var(--text-muted);
  }

  .data-table tbody td[data-header]:first-child {
    font-size: 1rem;
    text-align: start;
  }

  .data-table td.table-actions {
    display: block;
    width: auto;
    height: auto;
    margin: 0 -12px -8px 0;
    padding: 0;
    border: 0;
  }
}
