export const CSV_ROUTES = {};
