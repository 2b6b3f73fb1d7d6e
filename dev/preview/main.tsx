import '../../global.css';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

// Skia reads global.CanvasKit at module evaluation, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => wasmUrl });
const [{ App }, { createPreviewServices }] = await Promise.all([
  import('../../src/App'),
  import('./services'),
]);

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices()} />,
);
