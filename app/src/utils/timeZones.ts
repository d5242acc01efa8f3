import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { formatTimeZoneCity } from './timeZoneCity';

export interface TimeZoneOption {
  /** The IANA identifier. */
  id: string;
  aliases: string[];
  city: string;
  description: string;
  searchWords: string[];
}

/** Splits `text` into lowercase words without diacritics. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s/_,.'’-]+/);
}

function buildOption(zone: RawTimeZone): TimeZoneOption {
  const { name, group, alternativeName, countryName, abbreviation, mainCities } = zone;
  const searchTerms = [name, alternativeName, countryName, abbreviation, ...mainCities, ...group];
  return {
    id: name,
    aliases: group,
    city: formatTimeZoneCity(name),
    description: `${alternativeName} · ${countryName}`,
    searchWords: splitWords(searchTerms.join(' ')),
  };
}

const UTC_OPTION: TimeZoneOption = {
  id: 'UTC',
  aliases: ['Etc/UTC', 'GMT'],
  city: 'UTC',
  description: 'Coordinated Universal Time',
  searchWords: splitWords('UTC GMT Coordinated Universal Time'),
};

const TIME_ZONE_OPTIONS = [...rawTimeZones.map(buildOption), UTC_OPTION].sort((first, second) =>
  first.city < second.city ? -1 : 1,
);

export function findTimeZone(timeZone: string): TimeZoneOption | undefined {
  return (
    TIME_ZONE_OPTIONS.find(({ id }) => id === timeZone) ??
    TIME_ZONE_OPTIONS.find(({ aliases }) => aliases.includes(timeZone))
  );
}

/** Returns the zones that match every word of `query` by prefix: `pinnedZones` first, then by city. */
export function searchTimeZones(query: string, pinnedZones: string[] = []): TimeZoneOption[] {
  const prefixes = splitWords(query);
  const pinnedOptions = pinnedZones.flatMap((timeZone) => findTimeZone(timeZone) ?? []);
  return [...new Set([...pinnedOptions, ...TIME_ZONE_OPTIONS])].filter(({ searchWords }) =>
    prefixes.every((prefix) => searchWords.some((word) => word.startsWith(prefix))),
  );
}
