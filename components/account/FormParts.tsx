import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { ScreenFooter } from '@/components/kit/Screen';
import { TextLink } from '@/components/kit/TextLink';

interface FormHeadingProps {
  title: string;
  subtitle: string;
  /** A question with a link to another form. */
  alternative?: { prompt: string; label: string; onPress: () => void };
}

export function FormHeading({ title, subtitle, alternative }: FormHeadingProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="quiet">{subtitle}</AppText>
      {alternative && (
        <View className="-mb-3 flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="detail" tone="quiet">
            {alternative.prompt}
          </AppText>
          <TextLink label={alternative.label} onPress={() => alternative.onPress()} />
        </View>
      )}
    </View>
  );
}

interface FormFooterProps {
  submitLabel: string;
  isPending: boolean;
  errorMessage: string | undefined;
  onSubmit: () => void;
}

/** The error is pinned beside the button, so that it is in view wherever the form is scrolled. */
export function FormFooter({
  submitLabel,
  isPending,
  errorMessage,
  onSubmit,
}: FormFooterProps): ReactElement {
  return (
    <ScreenFooter>
      {errorMessage !== undefined && (
        <Notice isAlert accent="danger" icon="alert-circle" text={errorMessage} />
      )}
      <PillButton label={submitLabel} isLoading={isPending} onPress={() => onSubmit()} />
    </ScreenFooter>
  );
}
