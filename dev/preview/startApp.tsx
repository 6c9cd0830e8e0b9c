import './disablePerformanceTracks';
import './browserQuirks';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewAdapters } from './createPreviewAdapters';
import { installFontScale } from './installFontScale';

export async function startApp(root: HTMLElement): Promise<void> {
  installFontScale();
  const adapters = await createPreviewAdapters(new URLSearchParams(location.search));
  // Playwright listens for this event to inject faults.
  dispatchEvent(new CustomEvent('adapterscreated', { detail: adapters }));
  createRoot(root).render(<App adapters={adapters} />);
}
