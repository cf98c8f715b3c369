import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconRow } from '../../components/ui/IconRow';
import { Sheet } from '../../components/ui/Sheet';
import { ThemedText } from '../../components/ui/ThemedText';
import { useServices } from '../../hooks/useServices';
import { ABOUT_PAGES, type AboutPage } from './aboutPages';
import { OptionGroup } from './OptionGroup';

export function AboutOptions(): ReactNode {
  const { appVersion } = useServices().ports.device;
  const [openPage, setOpenPage] = useState<AboutPage | null>(null);
  return (
    <>
      <OptionGroup title="About">
        <IconRow icon="bicycle-outline" title="Velotrend" detail={`Version ${appVersion}`} />
        {ABOUT_PAGES.map((page) => (
          <IconRow
            key={page.title}
            icon={page.icon}
            title={page.title}
            hasChevron
            onPress={() => setOpenPage(page)}
          />
        ))}
      </OptionGroup>
      {openPage && (
        <Sheet title={openPage.title} message={openPage.lead} onClose={() => setOpenPage(null)}>
          {openPage.entries.map(([heading, text]) => (
            <View key={heading}>
              <ThemedText medium>{heading}</ThemedText>
              <ThemedText size="label" color="quiet">
                {text}
              </ThemedText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
