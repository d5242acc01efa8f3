import { lowerProcessPriority } from './processPriority';

// The entry point of the decoder process that renders previews before anyone requests them.

lowerProcessPriority();

export { renderPage } from './decoderWorker';
