import { createEventChannel } from '../../frontend/services/push/eventChannel';
import type {
  QuickAction,
  QuickActions,
  QuickActionSelection,
} from '../../frontend/services/quickActions/quickActions';

export interface FakeQuickActions extends QuickActions {
  items: QuickAction[];
  selectItem(selection: QuickActionSelection): void;
}

declare global {
  var lintelQuickActions: FakeQuickActions | undefined;
}

/** Creates the fake, and exposes it as `globalThis.lintelQuickActions` for live scripting. */
export function createFakeQuickActions(): FakeQuickActions {
  const selections = createEventChannel<QuickActionSelection>();
  const quickActions: FakeQuickActions = {
    items: [],
    async setItems(items) {
      quickActions.items = items;
    },
    onSelect: selections.subscribe,
    selectItem: selections.emit,
  };
  globalThis.lintelQuickActions = quickActions;
  return quickActions;
}
