import type { AlarmDraft } from '../engine/alarm';
import { MAX_ALARMS } from '../engine/limits';
import { marketTitle } from '../i18n/marketWording';
import { setInlineEdit } from './inlineEdits';
import { useServices, useWords } from './services';
import { holdTaps } from './tapGuard';
import { showToast, useToasts } from './toast';

interface AlarmActions {
  /** False, with a message, when no more alarms fit. */
  ensureRoom: () => boolean;
  create: (draft: AlarmDraft) => boolean;
  edit: (id: string, changes: Partial<AlarmDraft>) => void;
  remove: (id: string) => void;
  undoDeletes: () => void;
  moveBy: (id: string, places: number) => void;
}

/** The monitor's commands, with what the user is told about each. */
export function useAlarmActions(): AlarmActions {
  const { monitor, ports } = useServices();
  const words = useWords();
  const { t } = words;
  const alarms = () => monitor.store.getState().alarms;

  const ensureRoom = (): boolean => {
    const hasRoom = alarms().size < MAX_ALARMS;
    if (!hasRoom) showToast(t('list.full', { max: MAX_ALARMS }));
    return hasRoom;
  };

  return {
    ensureRoom,
    create(draft) {
      if (!ensureRoom()) return false;
      monitor.create(draft);
      ports.readiness.askForNotifications().catch(console.error);
      return true;
    },
    edit(id, changes) {
      const before = alarms().get(id)?.state;
      monitor.send(id, { type: 'edit', changes });
      setInlineEdit(id, undefined);
      const after = alarms().get(id);
      if (after?.state !== 'active' || before === 'active') return;
      showToast(t('list.rearmed', { pair: marketTitle(words, after) }));
    },
    remove(id) {
      const deleted = monitor.remove(id);
      if (!deleted) return;
      useToasts.setState((toasts) => ({ deleted: [deleted, ...toasts.deleted] }));
    },
    undoDeletes() {
      const { deleted } = useToasts.getState();
      useToasts.setState({
        deleted: deleted.filter((each) => !(ensureRoom() && monitor.restore(each))),
      });
      holdTaps();
    },
    moveBy(id, places) {
      const alarm = alarms().get(id);
      const index = [...alarms().keys()].indexOf(id) + places;
      const total = alarms().size;
      if (!alarm || index < 0 || index >= total) return;
      monitor.move(id, index);
      const moved = { pair: marketTitle(words, alarm), position: index + 1, total };
      showToast(t('list.moved', moved));
    },
  };
}
