export const FIXED_COST_ROUTES = {};
