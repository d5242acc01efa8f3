import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { showErrorToast } from '../utils/toast';

const SETTING_KEY = 'characterShortcuts';
const QUERY_KEY = [SETTING_KEY];

interface CharacterShortcutSetting {
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
}

/** The device's setting for shortcuts that consist of one character (WCAG 2.1.4). */
export function useCharacterShortcuts(): CharacterShortcutSetting {
  const { settingsStore } = useDevice();
  const queryClient = useQueryClient();
  const { data: isEnabled = false } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await settingsStore.getItem(SETTING_KEY)) !== 'off',
    staleTime: Infinity,
  });

  function setEnabled(value: boolean): void {
    queryClient.setQueryData(QUERY_KEY, value);
    settingsStore
      .setItem(SETTING_KEY, value ? 'on' : 'off')
      .catch(() => showErrorToast("This device couldn't remember that choice."));
  }

  return { isEnabled, setEnabled };
}
