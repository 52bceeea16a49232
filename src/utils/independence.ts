export const INDEPENDENCE_STATEMENT =
  'Tideflats is independent. It is not linked to the union, the employers’ association or any employer.';
