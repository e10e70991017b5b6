import { NavigationRouteContext, useScrollToTop } from '@react-navigation/native';
import { use } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import BusyOverlay from './BusyOverlay';
import { RevealContext, useRevealingScroll } from './reveal';
import { useKeyboardTop } from './useKeyboardTop';

const BackToTopOnTabPress = ({ scrollRef }) => {
  useScrollToTop(scrollRef);
  return null;
};

/** A scrolling page. Its `footer` stays in view above the keyboard. */
const Screen = ({ header, footer, busy, bottomClearance = 0, refreshControl, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInNavigator = use(NavigationRouteContext) !== undefined;
  const whole = useSafeAreaFrame();
  const keyboardTop = useKeyboardTop();
  // On Android too: an edge-to-edge window is not resized for the keyboard.
  const covered = keyboardTop ? Math.max(whole.y + whole.height - keyboardTop, 0) : 0;
  const bottom = (covered > 0 ? 0 : insets.bottom) + space.l;
  const { frameRef, scrollRef, topRef, reveal } = useRevealingScroll(bottomClearance);

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom: covered }]}>
      <View ref={frameRef} collapsable={false} style={styles.frame}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.page,
            { paddingBottom: footer ? space.l : bottom + bottomClearance },
          ]}
        >
          <View ref={topRef} collapsable={false} style={styles.top} />
          {header}
          <RevealContext value={reveal}>{children}</RevealContext>
        </ScrollView>
      </View>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottom }]}>{footer}</View>
      )}
      {isInNavigator && <BackToTopOnTabPress scrollRef={scrollRef} />}
      {busy && <BusyOverlay />}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.canvas },
  frame: { flex: 1 },
  top: { position: 'absolute', top: 0 },
  column: { alignSelf: 'center', width: '100%', maxWidth: PAGE_WIDTH, paddingHorizontal: space.l },
  page: { flexGrow: 1, gap: space.m, paddingTop: space.l },
  footer: { gap: space.s, paddingTop: space.s },
}));

export default Screen;
