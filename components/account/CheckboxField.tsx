import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AlertText } from '@/components/kit/AlertText';
import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';

interface CheckboxFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  invalidMessage: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  invalidMessage,
}: CheckboxFieldProps<Values, Output>): ReactElement {
  const {
    field: { value: isChecked, onChange },
    fieldState,
  } = useController({ control, name });
  const uncheckedTone = fieldState.invalid ? 'danger' : 'quiet';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        className="min-h-touch flex-row gap-3 py-2.5"
        onPress={() => onChange(!isChecked)}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={isChecked ? 'action' : uncheckedTone}
        />
        <AppText variant="detail" className="flex-1 pt-0.5">
          {label}
        </AppText>
      </Touchable>
      {fieldState.invalid && (
        <AlertText text={invalidMessage} tone="danger" className="pointer-events-none -mt-2 ml-9" />
      )}
    </View>
  );
}
