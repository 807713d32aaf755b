import type { AiNote } from '@/core/schemas/records';
import { i18n } from '@/lib/i18n';
import { playHaptic } from '@/store/haptics';
import { deleteNote, saveNote } from '@/store/notes';
import { requestConfirmation } from '@/store/useDialogStore';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';

const t = i18n.getFixedT(null, 'guide');

export async function saveNoteWithFeedback(note: AiNote): Promise<void> {
  try {
    await saveNote(note);
    playHaptic('completion');
    showSnackbar({ text: t('note.savedMessage') });
  } catch (error) {
    reportSaveFailure(error);
  }
}

/** `onConfirm` runs before the write, so that the note's own screen can close while it still has a note. */
export async function confirmAndDeleteNote(noteId: string, onConfirm?: () => void): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('deletion.title'),
    message: t('deletion.message'),
    confirmLabel: t('deletion.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  onConfirm?.();
  await deleteNote(noteId).then(() => showSnackbar({ text: t('deletion.done') }), reportSaveFailure);
}
