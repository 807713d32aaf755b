import type { ViewProps } from 'react-native';

/** For a View whose content is visible but must be skipped by screen readers and the keyboard. */
export const INERT_PROPS: ViewProps = { 'aria-hidden': true };
