export function useFixedCostPosting(): void {}
