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

.board-grid {
  min-width: 920px;
  table-layout: fixed;
}

.board-grid thead th {
  padding-inline: 10px;
}

.board-grid td,
.board-grid tbody th {
  padding: 0;
  border-top: var(--outline);
}

.board-grid tbody th {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
  text-align: center;
}

.board-grid td + td,
.board-grid th + td {
  border-left: var(--outline);
}

.board-grid input {
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 0;
  background: none;
  outline-offset: -2px;
  text-overflow: ellipsis;
}

.board-grid input[data-tone] {
  background: var(--tone-subtle);
  color: var(--tone);
  box-shadow: inset 0 -2px 0 var(--tone);
}

.board-grid .icon-button {
  display: flex;
  min-height: 38px;
}

.board-grid td.board-grid-issue {
  padding: 6px 10px 6px 54px;
  border: 0;
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.8125rem;
}

.calendar {
  table-layout: fixed;
}

.calendar thead th {
  padding-inline: 0;
  text-align: center;
}

.calendar td {
  height: 1px;
  padding: 0;
  border-top: var(--outline);
}

.calendar td + td {
  border-left: var(--outline);
}

.calendar-day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 100%;
  height: 100%;
  min-height: 104px;
  padding: 6px;
  outline-offset: -2px;
  font-size: 0.75rem;
}

.calendar-day:hover {
  background: var(--surface-raised);
}

.calendar-day[aria-pressed='true'] {
  background: var(--accent-subtle);
}

.calendar-day-number {
  display: grid;
  place-content: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 700;
}

.calendar-day[aria-current='date'] .calendar-day-number {
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.calendar-calls {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px;
}

.calendar-ship {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.calendar-legend {
  gap: 4px 16px;
}

@media (width >= 1160px) {
  .calendar-calls {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
    width: 100%;
    padding: 0 0 0 2px;
  }
}

@media (width < 1160px) {
  .calendar-day {
    align-items: center;
    min-height: 60px;
    padding: 4px 0;
  }

  .calendar-calls {
    justify-content: center;
    gap: 3px;
  }
}
