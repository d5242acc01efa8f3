import { createInProcessCoordinator, type Coordinator } from '../coordinator';
import type { RecordChange } from '../stores';

interface CommitMessage {
  scope: string;
  changes: RecordChange[];
}

/** Coordinates all tabs of this origin. The browser releases the locks of a tab that closes. */
export function createTabCoordinator(): Coordinator {
  const currentTab = createInProcessCoordinator();
  const channel = new BroadcastChannel('drawerful-records');
  channel.onmessage = ({ data }: MessageEvent<CommitMessage>) =>
    currentTab.publish(data.scope, data.changes);

  return {
    runExclusive: async (lockName, task) => await navigator.locks.request(lockName, task),
    publish(scope, changes) {
      channel.postMessage({ scope, changes } satisfies CommitMessage);
      currentTab.publish(scope, changes);
    },
    subscribe: currentTab.subscribe,
  };
}
