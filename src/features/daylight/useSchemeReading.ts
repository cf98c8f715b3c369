import { useColorScheme } from 'react-native';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { schemeReadingOf, type SchemeReading } from './schemeReading';

export function useSchemeReading(): SchemeReading {
  const colorMode = useSetting('colorMode');
  const isPhoneDark = useColorScheme() === 'dark';
  return useStoreInView(useServices().daylight.store, ({ daylight }) =>
    schemeReadingOf({ colorMode, daylight, isPhoneDark }),
  );
}
