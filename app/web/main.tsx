import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserDevice } from '../src/device/browser';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

createRoot(rootElement).render(<App device={createBrowserDevice({ basePath: '/app/' })} />);
