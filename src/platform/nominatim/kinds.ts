import type { PlaceKind } from '../../domain/search/place';

/** Matched in order against a place's main OpenStreetMap tag, as "key=value". */
const KINDS: [RegExp, PlaceKind][] = [
  [/=(drinking_water|water_point|water_tap)$/, 'water'],
  [/=(cafe|ice_cream)$/, 'cafe'],
  [/=bicycle(_rental|_repair_station)?$/, 'bike-shop'],
  [/=(restaurant|fast_food|food_court|pub|biergarten|bakery|supermarket|convenience)$/, 'food'],
  [/=toilets$/, 'toilets'],
  [/=(hospital|clinic|doctors|pharmacy)$|^healthcare=/, 'health'],
  [/=(hotel|motel|hostel|guest_house|chalet|alpine_hut|camp_site|caravan_site)$/, 'lodging'],
  [/=bus_(stop|station)$/, 'bus-stop'],
  [/^(railway|public_transport)=|=train_station$/, 'station'],
  [/^highway=|=(square|bridge)$/, 'road'],
  [/^waterway=|=(water|bay|beach|sea|ocean|reservoir|marina|ferry_terminal)$/, 'waterside'],
  [
    /^(natural|mountain_pass)=|=(park|garden|forest|nature_reserve|national_park|island)$/,
    'nature',
  ],
  [
    /^place=(city|town|village|hamlet|municipality|borough|suburb|quarter|neighbourhood)$/,
    'settlement',
  ],
  [/^building=|^place=house$/, 'address'],
  [/^(place|boundary)=/, 'region'],
  [/^shop=/, 'shop'],
  [/^(tourism|historic)=|=(lighthouse|windmill|place_of_worship)$/, 'sight'],
];

export function kindOfTag(key: string, value: string): PlaceKind | undefined {
  return KINDS.find(([tags]) => tags.test(`${key}=${value}`))?.[1];
}
