const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Unicode also names unions and test regions.
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

export const devicePlace = () => {
  const { timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { timeZone, country: locale.match(/-([A-Z]{2})\b/)?.[1] ?? '' };
};

/** Browsers can list the zones and countries. A phone cannot, and there these give undefined. */
export const zoneOptions = () => Intl.supportedValuesOf?.('timeZone').map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

export const countryOptions = () => {
  if (!Intl.DisplayNames) return undefined;
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const isCurrent = (code) => new Intl.Locale(`und-${code}`).region === code;
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => names.of(code) && isCurrent(code) && !NOT_COUNTRIES.includes(code))
    .map((code) => ({ value: code, label: names.of(code) }))
    .sort((a, b) => a.label.localeCompare(b.label));
};
