/** `0.15` becomes `15%`. A positive share that rounds to zero becomes `<1%`. */
export function formatShare(share: number): string {
  const percentage = Math.round(share * 100);
  return percentage === 0 && share > 0 ? '<1%' : `${percentage}%`;
}
