import { App } from '@drawerful/app/src/App';
import { createBrowserDevice } from '@drawerful/app/src/device/browser';
import { createRoot } from 'react-dom/client';
import { fakeScanner } from './fakeScanner';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

const device = { ...createBrowserDevice({ basePath: '/phone/' }), scanner: fakeScanner };
createRoot(rootElement).render(<App device={device} />);
