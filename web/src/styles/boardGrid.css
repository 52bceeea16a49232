.board-grid,
.board-grid :is(thead, tbody) {
  display: block;
  min-width: 920px;
}

/* Table layout would measure every row on each keystroke. Grid rows out of view are skipped. */
.board-grid tr {
  display: grid;
  grid-template-columns: 44px var(--cell-columns) 45px;
  contain-intrinsic-height: auto 39px;
  content-visibility: auto;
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
  align-content: center;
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
  display: block;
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
  grid-column: 1 / -1;
  padding: 6px 10px 6px 54px;
  border: 0;
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.8125rem;
}

/* On a narrow screen the message wraps, and stays in view while the grid scrolls sideways. */
.board-grid-issue p {
  position: sticky;
  left: 10px;
  width: fit-content;
  max-width: calc(100vw - 98px);
}
