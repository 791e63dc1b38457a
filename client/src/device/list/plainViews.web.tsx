import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {CSSProperties, MouseEvent, ReactElement} from 'react';
import {StyleSheet, unstable_createElement as createElement} from 'react-native';

import {
  dimmedOpacity,
  type PlainButtonProps,
  type PlainIconProps,
  type PlainTextProps,
  type PlainViewProps,
} from './plainViewProps';

// Bare elements. Each of react-native-web's View, Text and Pressable has a dozen hooks or more, and
// is a layer of its own for the browser to paint and hit-test.

declare module 'react-native' {
  function unstable_createElement(tag: string, props: object): ReactElement;
}

const sheet = document.createElement('style');
sheet.textContent = `[data-plain]:active, [data-plain]:disabled {opacity: ${dimmedOpacity}}`;
document.head.append(sheet);

export function PlainView({style, children}: PlainViewProps): ReactElement {
  return createElement('div', {style: [styles.view$raw, style], children});
}

export function PlainText({style, numberOfLines, ...props}: PlainTextProps): ReactElement {
  const limit =
    numberOfLines === 1 ? styles.oneLine : [styles.lines, {WebkitLineClamp: numberOfLines}];
  return createElement('span', {
    ...props,
    // So that a right-to-left text loses its end, and not its start.
    dir: numberOfLines ? 'auto' : undefined,
    style: [styles.text$raw, numberOfLines && limit, style],
  });
}

/** Its font is there by now: every screen has an `Icon`, which loads it. */
export function PlainIcon({name, size, color}: PlainIconProps): ReactElement {
  return createElement('span', {
    'aria-hidden': true,
    style: [styles.icon$raw, {fontSize: size, color}],
    children: String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name])),
  });
}

export function PlainButton({style, onPress, ...props}: PlainButtonProps): ReactElement {
  return createElement('button', {
    ...props,
    type: 'button',
    dataSet: {plain: true},
    style: [styles.view$raw, styles.button$raw, style],
    onClick: (event: MouseEvent) => {
      // As on phones, a press goes only to the innermost button.
      event.stopPropagation();
      onPress();
    },
  });
}

// A `$raw` style becomes one class that any other overrides, as react-native-web's own defaults do.
const css: Record<string, CSSProperties> = {
  view$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
  text$raw: {minWidth: 0, overflowWrap: 'break-word'},
  oneLine: {overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap'},
  lines: {display: '-webkit-box', WebkitBoxOrient: 'vertical', overflow: 'hidden'},
  icon$raw: {
    flexShrink: 0,
    width: '1em',
    lineHeight: '1em',
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    userSelect: 'none',
  },
  button$raw: {
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    textAlign: 'start',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
};
const styles = StyleSheet.create(css as Record<string, object>);
