import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, Space, Surfaces } from '../../constants/Layout';

/** Scrolls that view into sight, and again if a keyboard shrinks the page. Null lets go. */
export const KeepInView = createContext<(view: View | null) => void>(() => {});

/** A scrolling column of sections, under an optional block of full width. */
export function Page({ top, children }: { top?: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View>(null);
  const keepInView = useCallback((view: View | null) => {
    kept.current = view;
    if (!view || !frame.current || !content.current) return;
    const [box, seen] = [view.getBoundingClientRect(), frame.current.getBoundingClientRect()];
    if (box.top >= seen.top && box.bottom <= seen.bottom) return;
    const y = box.bottom - content.current.getBoundingClientRect().top - seen.height + Space.small;
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, []);
  return (
    <View ref={frame} style={Surfaces.fill} onLayout={() => keepInView(kept.current)}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} style={{ paddingBottom: bottom }}>
          {top}
          <View style={styles.column}>
            <KeepInView value={keepInView}>{children}</KeepInView>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    padding: Space.large,
    gap: Space.huge,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
});
