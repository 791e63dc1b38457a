import {StyleSheet, useWindowDimensions} from 'react-native';

export const gutter = 16;
export const touchTarget = 48;
export const radius = 12;
export const columnWidth = 720;

const deskWidth = 900;

/** The window's width as text sees it: large text makes a phone narrower. */
export function useTextWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}

export function useIsDesk(): boolean {
  return useTextWidth() >= deskWidth;
}

export const layout = StyleSheet.create({
  fill: {flex: 1},
  clipped: {overflow: 'hidden'},
  shrink: {flexShrink: 1},
  column: {width: '100%', maxWidth: columnWidth, alignSelf: 'center', paddingHorizontal: gutter},
  wideColumn: {width: '100%', maxWidth: 1200, alignSelf: 'center', paddingHorizontal: gutter},
  stack: {gap: gutter},
  tight: {gap: 4},
  snug: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  spread: {justifyContent: 'space-between'},
  centred: {textAlign: 'center'},
  strong: {fontWeight: '700'},
});
