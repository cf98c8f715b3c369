import type { Settings } from '../domain/settings';
import { useStoreInView } from './useInView';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStoreInView(useServices().settings.store, (settings) => settings[name]);
}
