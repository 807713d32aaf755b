import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { getInputStyle } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { useTheme } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';

const MAX_QUERY_LENGTH = 80;
const ICON_BUTTON_CLASSES = 'h-touch w-touch items-center justify-center rounded-full';

interface SearchFieldProps {
  query: string;
  testCount: number;
  onChangeQuery: (query: string) => void;
  onOpenFilter: () => void;
}

export function SearchField({
  query,
  testCount,
  onChangeQuery,
  onOpenFilter,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const theme = useTheme();
  const label = t('search', { count: testCount });

  return (
    <View className="mx-4 flex-row items-center rounded-full border border-line bg-card pl-4 pr-1 web:focus-within:border-action">
      <Icon name="search" tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.palette.quiet}
        keyboardAppearance={theme.scheme}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-3 web:outline-none"
        style={getInputStyle(theme)}
      />
      {query !== '' && (
        <Touchable
          aria-label={t('clearSearch')}
          className={ICON_BUTTON_CLASSES}
          onPress={() => onChangeQuery('')}
        >
          <Icon name="close-circle" tone="quiet" />
        </Touchable>
      )}
      <Touchable
        aria-label={t('common:areaFilter.label')}
        className={ICON_BUTTON_CLASSES}
        onPress={onOpenFilter}
      >
        <Icon name="options-outline" tone="quiet" size={22} />
      </Touchable>
    </View>
  );
}
