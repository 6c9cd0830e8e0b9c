import './disablePerformanceTracks';
import './browserQuirks';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewAdapters } from './createPreviewAdapters';
import { installFontScale } from './installFontScale';

async function startPreview(root: HTMLElement): Promise<void> {
  // On a desktop the page embeds itself, so that the app measures a phone-sized window.
  if (matchMedia('(pointer: fine) and (min-width: 600px)').matches) {
    root.replaceWith(
      Object.assign(document.createElement('iframe'), { src: location.href, title: 'Crestline' }),
    );
    return;
  }
  installFontScale();
  const adapters = await createPreviewAdapters(new URLSearchParams(location.search));
  // Playwright listens for this event to inject faults.
  dispatchEvent(new CustomEvent('adapterscreated', { detail: adapters }));
  createRoot(root).render(<App adapters={adapters} />);
}

startPreview(document.getElementById('root') as HTMLElement);
