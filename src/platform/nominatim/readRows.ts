import { isOnEarth, type Bounds } from '../../domain/geo';
import type { Candidate } from '../../domain/search/shortlist';
import { Failure } from '../../lib/failures';
import { kindOfTag } from './kinds';

type Fields = Record<string, unknown>;

const STREET = ['road', 'pedestrian', 'cycleway', 'footway', 'square'];
const DISTRICT = ['suburb', 'quarter', 'neighbourhood', 'hamlet', 'city_district'];
const TOWN = ['village', 'town', 'city', 'municipality'];
const REGION = ['state', 'province', 'county'];

/** Skips a row that cannot be used. If that is every row, the answer is not Nominatim's. */
export function readRows(rows: unknown[]): Candidate[] {
  const candidates = rows.flatMap((row) => readRow(fieldsOf(row)) ?? []);
  if (rows.length > 0 && candidates.length === 0) throw new Failure('search-unavailable');
  return candidates;
}

function readRow(row: Fields): Candidate | null {
  const at = { lat: numberOf(row.lat), lon: numberOf(row.lon) };
  const { name, address } = nameAndAddressOf(row);
  if (!isOnEarth(at) || !name) return null;
  // A city mapped as a boundary says what it is only in `addresstype`.
  const kind =
    row.type === 'administrative'
      ? kindOfTag('place', textOf(row.addresstype))
      : kindOfTag(textOf(row.category ?? row.class), textOf(row.type));
  return {
    ...at,
    name,
    address: address || undefined,
    kind,
    bounds: boundsOf(row.boundingbox),
    importance: numberOf(row.importance) || 0,
  };
}

function nameAndAddressOf(row: Fields): { name: string; address: string } {
  const details = fieldsOf(row.address);
  const detail = (keys: string[]): string =>
    keys.map((key) => textOf(details[key])).find(Boolean) ?? '';
  const road = detail(STREET);
  const street = road && `${detail(['house_number'])} ${road}`.trim();
  // A house number is a part of its own: "10, Downing Street, …".
  const parts = textOf(row.display_name)
    .replace(/^((?:[^,]*, )?\d[\w/-]{0,5}), /, '$1 ')
    .split(/, ?/);

  const name = nameOf(row, street, parts[0] ?? '');
  const isOnStreet = street !== '' && street !== name;
  const surroundings = row.address
    ? [isOnStreet ? street : detail(DISTRICT), detail(TOWN), detail(REGION), detail(['country'])]
    : parts;
  const lines = new Set(surroundings.filter((line) => line && line !== name));
  return { name, address: [...lines].slice(0, 2).join(', ') };
}

function nameOf(row: Fields, street: string, firstPart: string): string {
  const type = textOf(row.type);
  if (textOf(row.name)) return textOf(row.name);
  if (type === 'postcode') return textOf(fieldsOf(row.address).postcode) || firstPart;
  // Older servers have no `name`, and begin the full address with it.
  if (row.name === undefined) return firstPart;
  const isKnownByAddress = /^(building|place|highway)$/.test(textOf(row.category ?? row.class));
  if (isKnownByAddress || type === '' || type === 'yes') return street || firstPart;
  return type.charAt(0).toUpperCase() + type.slice(1).replace(/_/g, ' ');
}

function boundsOf(box: unknown): Bounds | undefined {
  const edges = Array.isArray(box) ? box.map(numberOf) : [];
  const [south = NaN, north = NaN, west = NaN, east = NaN] = edges;
  const isBox =
    isOnEarth({ lat: south, lon: west }) && isOnEarth({ lat: north, lon: east }) && south <= north;
  // A country with land on both sides of the date line gets a box around the whole world.
  return isBox && east - west < 180 ? { south, west, north, east } : undefined;
}

function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null ? (value as Fields) : {};
}

function textOf(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}

function numberOf(value: unknown): number {
  return typeof value === 'number' ? value : Number(textOf(value) || NaN);
}
