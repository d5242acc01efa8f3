import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useApi } from '../context/ApiContext';
import { useAuth } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { parseAppLink, type AppLink } from '../services/appLinks';
import { showInfoToast } from '../utils/toast';

interface ConflictingLink {
  link: AppLink | null;
  dismissLink(): void;
}

/** Holds an incoming link for another server, or a sign-in link for another account. */
export function useConflictingLink(): ConflictingLink {
  const { serverUrl } = useApi().client;
  const { status, member } = useAuth();
  const { basePath } = useDevice().links;
  const [url, setUrl] = useState<string | null>();

  useEffect(() => {
    void Linking.getInitialURL().then(setUrl);
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  const link = url && status !== 'loading' ? parseAppLink(url, serverUrl) : null;
  const signInEmail = link?.pathname === `${basePath}email-link` ? link.query.get('email') : null;
  const isForCurrentAccount = member !== null && signInEmail === member.email;
  const isForOtherAccount = member !== null && signInEmail !== null && !isForCurrentAccount;
  const isCompatible = link?.serverUrl === serverUrl && !isForOtherAccount;

  useEffect(() => {
    if (!isCompatible) return;
    if (isForCurrentAccount) showInfoToast("You're already signed in");
    setUrl(null);
  }, [isCompatible, isForCurrentAccount]);

  return { link: isCompatible ? null : link, dismissLink: () => setUrl(null) };
}
