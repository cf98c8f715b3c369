import { Asset } from 'expo-asset';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useUnistyles } from 'react-native-unistyles';
import { FONT_FILES } from '../../../src/theme/fonts';
import type { Simulator } from '../state';
import { Overlay } from './controls';
import { Panel } from './Panel';
import { TestReadout } from './RiderStatus';
import { SystemBars, SystemScreens } from './SystemScreens';

const ICON = Asset.fromModule(require('../../../assets/favicon.png'));

const FONT_FACES = Object.entries({
  400: FONT_FILES.Inter_400Regular,
  500: FONT_FILES.Inter_500Medium,
})
  .map(([weight, font]) => {
    const { uri } = Asset.fromModule(font);
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url("${uri}") }`;
  })
  .join('');

interface Trim {
  hasHandle: boolean;
  hasNotch: boolean;
}

/** Draws everything that is not the app: in this page, and in the page around it if there is one. */
export function showSimulator(simulator: Simulator, { hasHandle, hasNotch }: Trim): void {
  const besideFrame = window.parent.document.getElementById('panel');
  draw(
    besideFrame,
    <>
      <Panel simulator={simulator} />
      <TestReadout simulator={simulator} />
    </>,
  );
  draw(
    document.getElementById('system'),
    <>
      {hasNotch && <SystemBars simulator={simulator} />}
      <SystemScreens simulator={simulator} />
      {hasHandle && <TuckedPanel simulator={simulator} />}
      <TestReadout simulator={simulator} />
    </>,
  );
}

function draw(place: HTMLElement | null, content: ReactNode): void {
  if (!place) return;
  // The outer page outlives a killed app, and still holds the panel that it drew.
  const container = place.ownerDocument.createElement('div');
  place.replaceChildren(container);
  createRoot(container).render(<Themed>{content}</Themed>);
}

function TuckedPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return isOpen ? (
    <Overlay className="drawer" aria-label="Simulator" closedby="any" onClose={close}>
      <Panel simulator={simulator} onClose={close} />
    </Overlay>
  ) : (
    <button
      className="handle"
      aria-label="Simulator"
      title="Simulator"
      onClick={() => setOpen(true)}
    />
  );
}

/** Hands the app's icon, typeface and current colours to the pages in dev/public. */
function Themed({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useUnistyles().theme;
  const variables = Object.entries(colors).map(([name, color]) => [`--${name}`, color]);
  return (
    <div className="simulator" style={Object.fromEntries(variables)}>
      <link rel="icon" href={ICON.uri} />
      <style>{FONT_FACES}</style>
      {children}
    </div>
  );
}
