import type { IconName } from '../../components/ui/Icon';

export interface AboutPage {
  title: string;
  icon: IconName;
  lead: string;
  entries: readonly (readonly [heading: string, text: string])[];
}

export const ABOUT_PAGES: readonly AboutPage[] = [
  {
    title: 'What leaves the phone',
    icon: 'shield-checkmark-outline',
    lead: 'Velotrend has no account and no server. Your rides, POIs and calories stay on this phone.',
    entries: [
      [
        'The map',
        'Google is asked for the part of the map in view, which is often where you are. Its map also sends Google usage and device data.',
      ],
      [
        'A search',
        'The words that you submit go to the search server, with where to look: to about 10 km, or 100 m for a nearby search. Nothing is sent while you type.',
      ],
      [
        'An export',
        'A file goes only where you send it. Cloud backups leave Velotrend out, so export what you want to keep.',
      ],
    ],
  },
  {
    title: 'Credits',
    icon: 'heart-outline',
    lead: 'Velotrend is built with React Native, Expo and other open-source software.',
    entries: [
      ['Search', 'Nominatim. Data © OpenStreetMap contributors, under the Open Database Licence.'],
      ['Map', 'Google Maps Platform. Map data © Google.'],
      ['Sea level', 'The EGM96 geoid, by NASA and the US National Geospatial-Intelligence Agency.'],
      ['Sunrise and sunset', 'SunCalc, by Volodymyr Agafonkin, under the BSD licence.'],
      ['Type', 'Inter, by the Inter Project Authors, under the SIL Open Font Licence.'],
      ['Icons', 'Ionicons, by Ionic, under the MIT licence.'],
    ],
  },
];
