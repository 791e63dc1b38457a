import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {gutter, layout} from './layout';
import {useAppTheme} from '../../utils/appTheme';

/** Scrolls a view inside the screen into sight. */
export const ScrollIntoViewContext = createContext<(view: View | null) => void>(() => undefined);

/** Scrolls into sight when it appears. */
export function Reveal({children}: {children: ReactNode}): ReactElement {
  const scrollIntoView = use(ScrollIntoViewContext);
  const frame = useRef<View>(null);
  useEffect(() => scrollIntoView(frame.current), [scrollIntoView]);
  return (
    <View ref={frame} collapsable={false}>
      {children}
    </View>
  );
}

interface Props {
  children: ReactNode;
  /** Stays in sight below the scrolling part. */
  footer?: ReactNode;
  wide?: boolean;
}

/** Keeps its content clear of the keyboard and the home bar. */
export function ScreenContainer({children, footer, wide}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {bottom, left, right} = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const edges = {paddingBottom: bottom, paddingLeft: left, paddingRight: right};
  return (
    <View style={layout.fill} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowHeight - height}
        style={layout.fill}>
        <View role="main" style={[layout.fill, edges]}>
          {children}
          {footer ? (
            <View
              style={[
                styles.footer,
                {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
              ]}>
              <View style={[wide ? layout.wideColumn : layout.column, layout.snug]}>{footer}</View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({children, footer, wide}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollIntoView = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({y: Math.max(0, top - gutter)}),
    );
  }, []);
  return (
    <ScreenContainer footer={footer} wide={wide}>
      <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View
          ref={content}
          collapsable={false}
          style={[wide ? layout.wideColumn : layout.column, styles.content]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {gap: 20, paddingTop: gutter, paddingBottom: 32},
  footer: {borderTopWidth: 1, paddingVertical: 10},
});
