import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserDevice } from '../src/device/browser';
import { registerServiceWorker } from './registerServiceWorker';

const BASE_PATH = '/app/';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

createRoot(rootElement).render(<App device={createBrowserDevice({ basePath: BASE_PATH })} />);
// The development server builds no service worker.
if (!__DEV__) registerServiceWorker(BASE_PATH).catch(console.warn);
