import { memo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type View } from 'react-native';

import { AnswerOption } from '@/components/runner/AnswerOption';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import { getAnswerOptions, type AnswerScale } from '@/core/answerScales';
import type { Item, Test } from '@/core/schemas/content';
import { clamp } from '@/core/statistics';
import { useKeyboardShortcuts } from '@/lib/useKeyboardShortcuts';

/** A stronger answer has a larger ring. */
const RING_SIZES: Record<AnswerScale, number[]> = {
  likert5: [28, 22, 16, 22, 28],
  likert7: [28, 24, 20, 16, 20, 24, 28],
  frequency4: [16, 20, 24, 28],
  binary: [24, 24],
  pair: [24, 24],
};

const OPTIONS_WINDOW_FRACTION = 0.38;
const MIN_OPTION_HEIGHT = 46;
const MAX_OPTION_HEIGHT = 76;

interface AnswerOptionsProps {
  test: Test;
  pair: Item['pair'];
  selectedValue: number | undefined;
  onAnswer: (value: number) => void;
}

/** Takes the item's `pair` rather than the item, so that turning the page does not render the options again. */
export const AnswerOptions = memo(function AnswerOptions({
  test,
  pair,
  selectedValue,
  onAnswer,
}: AnswerOptionsProps): ReactElement[] {
  const options = getAnswerOptions(test, { pair });
  const { height } = useWindowDimensions();
  const optionHeight = clamp(
    Math.floor((height * OPTIONS_WINDOW_FRACTION) / options.length),
    MIN_OPTION_HEIGHT,
    MAX_OPTION_HEIGHT,
  );
  const optionRefs = useRef<(View | null)[]>([]);
  const focusedIndexRef = useRef<number>(undefined);
  const lastTapTimeRef = useRef(-Infinity);

  const handleTap = (value: number, { timeStamp }: GestureResponderEvent): void => {
    if (timeStamp - lastTapTimeRef.current < DOUBLE_TAP_MS) return;
    lastTapTimeRef.current = timeStamp;
    onAnswer(value);
  };

  const focusOption = (index: number): void => optionRefs.current.at(index % options.length)?.focus();

  useKeyboardShortcuts({
    ...Object.fromEntries(options.map(({ value }, index) => [index + 1, () => onAnswer(value)])),
    ArrowDown: () => focusOption((focusedIndexRef.current ?? -1) + 1),
    ArrowUp: () => focusOption((focusedIndexRef.current ?? 0) - 1),
  });

  return options.map(({ value, label }, index) => (
    <AnswerOption
      key={value}
      ref={(element) => {
        optionRefs.current[index] = element;
      }}
      label={label}
      areaId={test.areaId}
      ringSize={RING_SIZES[test.answerScale][index]}
      minHeight={optionHeight}
      isSelected={value === selectedValue}
      onPress={(event) => handleTap(value, event)}
      onFocus={() => (focusedIndexRef.current = index)}
      onBlur={() => (focusedIndexRef.current = undefined)}
    />
  ));
});
