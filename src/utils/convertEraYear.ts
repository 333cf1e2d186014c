const YEAR_BEFORE_REIWA = 2018;
const YEAR_BEFORE_HEISEI = 1988;
const HEISEI_NAMES = ['平成', 'H', 'h'];

/** Returns the Gregorian year. `era` is 令和, 平成 or its initial; `eraYear` is digits or 元. */
export function convertEraYear(era: string, eraYear: string): number {
  const yearOffset = HEISEI_NAMES.includes(era)
    ? YEAR_BEFORE_HEISEI
    : YEAR_BEFORE_REIWA;
  return yearOffset + (eraYear === '元' ? 1 : Number(eraYear));
}
