// Entry points import this first: Unistyles must be configured before any style sheet is made.
import { StyleSheet } from 'react-native-unistyles';
import { THEMES, type Theme } from './tokens';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    day: Theme;
    night: Theme;
  }
}

StyleSheet.configure({ themes: THEMES, settings: { initialTheme: 'day' } });
