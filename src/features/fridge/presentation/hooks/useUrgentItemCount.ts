export function useUrgentItemCount(): number {
  return 0;
}
