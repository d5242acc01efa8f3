import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

const setPermissionsPolicy: RequestHandler = (_request, response, next) => {
  response.set('Permissions-Policy', 'camera=(self), microphone=(), geolocation=()');
  next();
};

export function createSecurityHeaders({ publicUrl }: Settings): RequestHandler[] {
  const usesHttps = publicUrl.startsWith('https:');
  const setHelmetHeaders = helmet({
    strictTransportSecurity: usesHttps && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        baseUri: ["'none'"],
        // The scanner's edge detection is WebAssembly. This does not allow JavaScript's `eval`.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // Pages that are not uploaded yet are read and displayed from object URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        // Print loads a PDF's object URL in a frame, whose PDF viewer inherits this policy.
        frameSrc: ["'self'", 'blob:'],
        // react-native-web generates its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: usesHttps ? [] : null,
      },
    },
  });
  return [setHelmetHeaders, setPermissionsPolicy];
}
