export const CATEGORY_ROUTES = {};
