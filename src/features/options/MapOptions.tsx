import { useState, type ReactNode } from 'react';
import { IconRow } from '../../components/ui/IconRow';
import { DEFAULT_SEARCH_SERVER, readServerAddress } from '../../domain/search/server';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { TypingSheet } from '../forms/TypingSheet';
import { OptionGroup } from './OptionGroup';
import { SettingSwitch } from './SettingSwitch';

export function MapOptions(): ReactNode {
  return (
    <OptionGroup title="Map">
      <SettingSwitch name="tracking" detail="Keep the map on my position" />
      <SettingSwitch name="showSearch" />
      <SearchServerRow />
    </OptionGroup>
  );
}

function SearchServerRow(): ReactNode {
  const { settings } = useServices();
  const server = useSetting('searchServer');
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <IconRow
        icon="server-outline"
        title="Search server"
        detail={(server ?? DEFAULT_SEARCH_SERVER).replace('https://', '')}
        hasChevron
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <TypingSheet
          title="Search server"
          message="Searches go to this Nominatim server."
          field={{
            label: 'Server address',
            placeholder: DEFAULT_SEARCH_SERVER,
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          initialText={server ?? ''}
          hintFor={() => 'Leave it empty to use OpenStreetMap’s.'}
          read={readServerAddress}
          save={(searchServer) => settings.update({ searchServer })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
