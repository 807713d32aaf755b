import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenBody, ScreenFooter } from '@/components/kit/Screen';
import { TextLink } from '@/components/kit/TextLink';
import { TopBar } from '@/components/kit/TopBar';
import { useDiscardGuard } from '@/components/kit/useDiscardGuard';
import { CheckInHistory } from '@/components/plan/editor/CheckInHistory';
import { GoalFormFields } from '@/components/plan/editor/GoalFormFields';
import { useGoalForm } from '@/components/plan/editor/useGoalForm';
import { GoalCard } from '@/components/plan/GoalCard';
import { ReminderBanner } from '@/components/plan/ReminderBanner';
import { isActive } from '@/core/goals';
import { hasReminders } from '@/core/reminders';
import type { Goal, GoalFields } from '@/core/schemas/records';
import { createRecordId } from '@/lib/ids';
import { createGoal, deleteGoal, updateGoal, useToday } from '@/store/goals';
import { closeGoalScreen } from '@/store/planNavigation';
import { requestReminderPermission } from '@/store/reminders';
import { requestConfirmation } from '@/store/useDialogStore';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';

/** Edits `goal`, or creates one without it. */
export function GoalEditor({ goal }: { goal?: Goal }): ReactElement {
  const { t } = useTranslation('plan');
  const today = useToday();
  // Fixed at mount, so that a repeated Save cannot create two goals.
  const [newGoalId] = useState(createRecordId);
  const { control, formState, handleSubmit } = useGoalForm(goal);
  const closeEditor = useDiscardGuard(formState.isDirty, closeGoalScreen);

  const saveGoal = async (fields: GoalFields): Promise<void> => {
    try {
      await (goal ? updateGoal(goal.id, fields) : createGoal(newGoalId, fields));
    } catch (error) {
      reportSaveFailure(error);
      return;
    }
    closeEditor();
    showSnackbar({ text: t('editor.saved') });
    if (hasReminders(fields)) void requestReminderPermission();
  };

  const confirmDeletion = async (goalId: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Closes first, because the route shows NotFoundScreen once its goal is deleted.
    closeEditor();
    await deleteGoal(goalId).then(() => showSnackbar({ text: t('editor.deleted') }), reportSaveFailure);
  };

  return (
    <Screen>
      <TopBar title={t(goal ? 'editor.editTitle' : 'newGoal')} exit="close" onExit={closeGoalScreen} />
      <ScreenBody>
        {goal && isActive(goal) && <GoalCard goal={goal} date={today} screen="editor" />}
        {goal && <ReminderBanner goals={[goal]} />}
        <GoalFormFields control={control} />
        {goal && <CheckInHistory goal={goal} />}
        {goal && (
          <TextLink
            label={t('editor.delete')}
            icon="trash-outline"
            tone="danger"
            align="center"
            onPress={() => confirmDeletion(goal.id)}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <PillButton
          label={t('editor.save')}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(saveGoal)()}
        />
      </ScreenFooter>
    </Screen>
  );
}
