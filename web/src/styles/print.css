@page {
  margin: 0.6in;
}

@media print {
  :root {
    color-scheme: light !important;
  }

  body {
    --background: white;
    --surface: white;
    --text: black;
    --text-muted: dimgray;
    --outline: 1px solid lightgray;
  }

  .site-header,
  .site-footer,
  .skip-link,
  .page-header,
  .toolbar,
  .toast-region {
    display: none;
  }

  .site,
  .page,
  .card.statement {
    display: block;
    padding: 0;
    border: 0;
  }

  .statement > * + * {
    margin-top: 20px;
  }

  .statement table {
    font-size: 9pt;
  }

  .statement-table {
    overflow: visible;
  }

  .statement-table td {
    padding-block: 3px;
  }

  tr {
    break-inside: avoid;
  }

  /* A total belongs at the end, not on every page. */
  tfoot {
    display: table-row-group;
  }
}
