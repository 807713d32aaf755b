import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { getToneColor, useTheme, type Theme, type Tone } from '@/components/kit/theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '@/constants/typography';

export interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
}

/** Registered styles are compiled once, where inline ones are compiled at every render. */
const textStyles: Record<string, TextStyle> = {};

/** For text that AppText cannot draw, such as that of third-party components. */
export function getTextStyle(
  theme: Theme,
  { variant = 'body', weight, tone = 'ink' }: TextAppearance = {},
): TextStyle {
  const key = [theme.scheme, theme.textScale, variant, weight, tone].join();
  const metrics = TEXT_VARIANTS[variant];
  textStyles[key] ??= StyleSheet.create({
    text: {
      fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
      fontSize: metrics.fontSize * theme.textScale,
      lineHeight: metrics.lineHeight * theme.textScale,
      color: getToneColor(theme.palette, tone),
    },
  }).text;
  return textStyles[key];
}

/** Omits the line height, which pushes the text of a single-line input off centre on iOS. */
export function getInputStyle(theme: Theme): TextStyle {
  return { ...getTextStyle(theme), lineHeight: undefined };
}

interface AppTextProps extends TextProps, TextAppearance {
  ref?: Ref<Text>;
}

export function AppText({ variant, weight, tone, style, ...textProps }: AppTextProps): ReactElement {
  const textStyle = getTextStyle(useTheme(), { variant, weight, tone });
  return <Text maxFontSizeMultiplier={2} style={[textStyle, style]} {...textProps} />;
}
