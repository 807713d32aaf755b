import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '@/components/kit/DropdownField';
import { IconDisc } from '@/components/kit/Icon';
import { TextField } from '@/components/kit/TextField';
import { ReminderFields } from '@/components/plan/editor/ReminderFields';
import { SourceField } from '@/components/plan/editor/SourceField';
import { TargetField } from '@/components/plan/editor/TargetField';
import { CATEGORY_APPEARANCES } from '@/components/plan/goalCategories';
import { GOAL_CATEGORIES, GOAL_STATUSES, MAX_GOAL_TITLE_LENGTH } from '@/core/goals';
import type { GoalFields } from '@/core/schemas/records';

export function GoalFormFields({ control }: { control: Control<GoalFields> }): ReactElement {
  const { t } = useTranslation('plan');
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: statusField } = useController({ control, name: 'status' });
  const categoryOptions = GOAL_CATEGORIES.map((category) => {
    const { icon, accent } = CATEGORY_APPEARANCES[category];
    return {
      value: category,
      title: t(`categories.${category}`),
      leading: <IconDisc name={icon} accent={accent} size={32} />,
    };
  });

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        invalidMessage={t('editor.titleInvalid', { max: MAX_GOAL_TITLE_LENGTH })}
        enterKeyHint="done"
      />
      <DropdownField
        label={t('editor.category')}
        options={categoryOptions}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <TargetField control={control} />
      <ReminderFields control={control} />
      <SourceField control={control} />
      <DropdownField
        label={t('editor.status')}
        hint={statusField.value === 'active' ? undefined : t('editor.inactiveHint')}
        options={GOAL_STATUSES.map((status) => ({ value: status, title: t(`statuses.${status}`) }))}
        value={statusField.value}
        onChange={statusField.onChange}
      />
    </>
  );
}
