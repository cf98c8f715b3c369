import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';

const ROWS = {
  tracking: { icon: 'navigate-outline', title: 'Tracking' },
  showSearch: { icon: 'search-outline', title: 'Show search' },
  speedBeep: { icon: 'volume-high-outline', title: 'Speed beep' },
  elevBeep: { icon: 'trending-up-outline', title: 'Elevation beep' },
} as const;

interface Props {
  name: keyof typeof ROWS;
  detail?: string;
  onChanged?(isOn: boolean): void;
}

export function SettingSwitch({ name, detail, onChanged }: Props): ReactNode {
  const { settings } = useServices();

  function change(isOn: boolean): void {
    void settings.update({ [name]: isOn });
    onChanged?.(isOn);
  }

  return <SwitchRow {...ROWS[name]} detail={detail} isOn={useSetting(name)} onChange={change} />;
}
