import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api(\/|$)/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/service-worker.js',
});
// Workbox only warns of a file that it leaves out.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
