import type { Device } from '..';
import { buildPhoneAppUrl } from '../../services/appLinks';

const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

export const openInPhoneApp: Device['openInPhoneApp'] = isPhone
  ? () => location.assign(buildPhoneAppUrl(location))
  : null;
