import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  TouchTarget,
  type TouchTargetProps,
} from '../../../../src/components/shared/TouchTarget';

export type PressableAreaProps = TouchTargetProps;

/** A touch target that centres its content. */
export function PressableArea({
  style,
  ...props
}: PressableAreaProps): ReactElement {
  return <TouchTarget {...props} style={[styles.area, style]} />;
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
});
