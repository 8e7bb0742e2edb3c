import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING, type SpacingToken } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { StatusBarBackdrop } from "./StatusBarBackdrop";

export interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  gap?: SpacingToken;
  /** Set to false when `children` is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

interface LayoutProps {
  /** Full-width content that scrolls above `children`. */
  banner?: ReactNode;
  /** True above the tab bar, which covers the bottom inset itself. */
  hasTabBar?: boolean;
}

const BANNER_SCROLL_THRESHOLD = 100;

/** The scrolling content and the footer that every screen shares. */
export function ScreenBody({
  children,
  footer,
  gap = "lg",
  isScrollable = true,
  scrollRef,
  banner,
  hasTabBar,
}: ScreenBodyProps & LayoutProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isBannerScrolled, setIsBannerScrolled] = useState(false);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerInset = Math.max(bottomInset - SPACING.md, 0);

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
          scrollEventThrottle={16}
          onScroll={
            banner
              ? ({ nativeEvent }) =>
                  setIsBannerScrolled(nativeEvent.contentOffset.y > BANNER_SCROLL_THRESHOLD)
              : undefined
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {banner}
          <View
            style={[
              styles.content,
              {
                gap: SPACING[gap],
                paddingBottom: footer ? SPACING.xs : bottomInset + SCREEN_MARGIN,
              },
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {banner && <StatusBarBackdrop isVisible={isBannerScrolled} />}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: footerInset }}
          style={{ backgroundColor: theme.background, paddingBottom: footerInset }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
