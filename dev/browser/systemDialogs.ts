import { create } from 'zustand';

import type { LibraryAccess } from '@/platform/PhotoLibrary';

import type { SystemDialog } from '../DevContext';

export interface PickerOption {
  id: string;
  imageUri: string;
  isSelected: boolean;
}

export interface OpenDialog extends SystemDialog<string> {
  options: PickerOption[];
  closeDialog(answer: string, selectedIds: string[]): void;
}

/** Oldest first. Like a phone, the host shows one at a time. */
export const useDialogQueue = create<OpenDialog[]>(() => []);

function enqueueDialog<Answer extends string>(
  dialog: SystemDialog<Answer>,
  options: PickerOption[],
): Promise<{ answer: Answer; selectedIds: string[] }> {
  return new Promise((resolve) => {
    function closeDialog(answer: string, selectedIds: string[]): void {
      useDialogQueue.setState((queue) => queue.slice(1), true);
      resolve({ answer: answer as Answer, selectedIds });
    }
    useDialogQueue.setState((queue) => [...queue, { ...dialog, options, closeDialog }], true);
  });
}

export async function showSystemDialog<Answer extends string>(
  dialog: SystemDialog<Answer>,
): Promise<Answer> {
  return (await enqueueDialog(dialog, [])).answer;
}

/** Resolves with the ids of the selected options. */
export async function showPhotoPicker(options: PickerOption[]): Promise<string[]> {
  const dialog = { title: 'Select Photos', buttons: [{ label: 'Done', answer: 'done' }] };
  return (await enqueueDialog(dialog, options)).selectedIds;
}

export function showAccessDialog(title: string): Promise<LibraryAccess> {
  return showSystemDialog({
    title,
    buttons: [
      { label: 'Allow Full Access', answer: 'all' },
      { label: 'Limit Access', answer: 'limited' },
      { label: 'Don’t Allow', answer: 'denied' },
    ],
  });
}

export async function showDeletionDialog(count: number, isPermanent: boolean): Promise<boolean> {
  const answer = await showSystemDialog({
    title: `Allow “Keeplight” to delete ${count === 1 ? 'this item' : `${count} items`}?`,
    message: isPermanent ? 'This can’t be undone.' : 'Items stay in Recently Deleted for 30 days.',
    buttons: [
      { label: 'Delete', answer: 'delete', isDestructive: true },
      { label: 'Don’t Allow', answer: 'decline' },
    ],
  });
  return answer === 'delete';
}
