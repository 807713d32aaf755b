import { getWeekProgress, isCheckedIn } from '@/core/checkIns';
import type { Goal } from '@/core/schemas/records';
import { listWeekDates } from '@/core/weeks';
import { i18n } from '@/lib/i18n';
import { saveCheckIn } from '@/store/goals';
import { playHaptic } from '@/store/haptics';
import { useRecordStore } from '@/store/useRecordStore';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';

/** Checks in or undoes it, with feedback. Resolves with whether this check-in reached the weekly target. */
export async function toggleCheckIn(goal: Goal, date: string): Promise<boolean> {
  const { checkIns } = useRecordStore.getState();
  const done = !isCheckedIn(checkIns, goal.id, date);
  const { doneCount } = getWeekProgress(checkIns, goal, listWeekDates(date));
  try {
    await saveCheckIn({ goalId: goal.id, date, done });
  } catch (error) {
    reportSaveFailure(error);
    return false;
  }
  const hasReachedTarget = done && doneCount + 1 === goal.targetPerWeek;
  playHaptic(hasReachedTarget ? 'completion' : 'choice');
  if (hasReachedTarget) showSnackbar({ text: i18n.t('plan:goal.celebration') });
  return hasReachedTarget;
}
