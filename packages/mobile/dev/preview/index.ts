// The browser preview's entry. Skia's WebAssembly must be loaded before any module imports Skia.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
await import('./startPreview');
