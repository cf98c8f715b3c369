import { accept, refuse, type Parsed } from '../parsed';

/** Run by the OpenStreetMap Foundation, under https://operations.osmfoundation.org/policies/nominatim/ */
export const DEFAULT_SEARCH_SERVER = 'https://nominatim.openstreetmap.org';

const MAX_ADDRESS_LENGTH = 200;
const MAX_PORT = 65_535;

const ADDRESS = /^(?:https:\/\/)?((?:[a-z\d-]+\.)+[a-z\d-]+(?::(\d+))?)((?:\/[\w.~%-]*)*)$/i;

/** Reads a typed address. "https://" and a closing "/search" are optional; blank is the default, given as null. */
export function readServerAddress(typed: string): Parsed<string | null> {
  const text = typed.trim();
  if (text === '') return accept(null);
  // Both phone systems block plain HTTP, and searches say where the rider is.
  if (/^http:/i.test(text)) return refuse('The address must use https://');
  const [, host, port = 0, path = ''] =
    (text.length <= MAX_ADDRESS_LENGTH && ADDRESS.exec(text)) || [];
  if (!host || Number(port) > MAX_PORT) {
    return refuse('Enter an address such as https://nominatim.example.org');
  }
  const server = `https://${host.toLowerCase()}${path.replace(/(\/search(\.php)?)?\/*$/, '')}`;
  return accept(server === DEFAULT_SEARCH_SERVER ? null : server);
}
