import { generateSW } from 'workbox-build';

const WEB_DIRECTORY = 'dist/web';

async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: `${WEB_DIRECTORY}/service-worker.js`,
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ico,png,ttf,wasm}'],
    // The default ignores node_modules, under which Expo exports the icon font and the decoder.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Incomplete service worker: ${warnings.join(' ')}`);
}

void generateServiceWorker();
