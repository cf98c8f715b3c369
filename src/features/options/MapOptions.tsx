import { useState, type ReactNode } from 'react';
import { Icon } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/IconRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { DEFAULT_SEARCH_SERVER, readServerAddress } from '../../domain/search/server';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { OptionGroup } from './OptionGroup';
import { TypingSheet } from './TypingSheet';

export function MapOptions(): ReactNode {
  const { settings } = useServices();
  return (
    <OptionGroup title="Map">
      <SwitchRow
        icon="navigate-outline"
        title="Tracking"
        detail="Keep the map on my position"
        isOn={useSetting('tracking')}
        onChange={(tracking) => settings.update({ tracking })}
      />
      <SwitchRow
        icon="search-outline"
        title="Show search"
        isOn={useSetting('showSearch')}
        onChange={(showSearch) => settings.update({ showSearch })}
      />
      <SearchServerRow />
    </OptionGroup>
  );
}

function SearchServerRow(): ReactNode {
  const { settings } = useServices();
  const server = useSetting('searchServer');
  const [isTyping, setIsTyping] = useState(false);

  function save(text: string): string | null {
    const typed = readServerAddress(text);
    if (typed.kind === 'refused') return typed.reason;
    void settings.update({ searchServer: typed.value });
    return null;
  }

  return (
    <>
      <IconRow
        icon="server-outline"
        title="Search server"
        detail={(server ?? DEFAULT_SEARCH_SERVER).replace('https://', '')}
        trailing={<Icon name="chevron-forward" size={18} color="quiet" />}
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
          onSave={save}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
