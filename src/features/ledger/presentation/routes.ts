export const LEDGER_ROUTES = {};
