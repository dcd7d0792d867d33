import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBarHeight } from './bottom-bar-height';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const PAGE_MARGIN = 16;

export const IsInsideTabsContext = createContext(false);

/** Goes to the previous screen, or to the Panchang when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The padding that keeps a scrolling list clear of the page edges and the bottom bars. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const bottomBar = useBottomBarHeight();
  const coveredHeight = use(IsInsideTabsContext) ? bottomBar.height : insets.bottom;
  return { paddingHorizontal: PAGE_MARGIN, paddingBottom: coveredHeight + PAGE_MARGIN };
}

type ScreenHeaderProps = {
  title: string;
  /** Shows a back button. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <>
      {onBack && (
        <IconButton icon={ChevronLeft} isDirectional label={t('common.back')} onPress={onBack} />
      )}
      <Text
        role="heading"
        size={onBack ? 'header' : 'display'}
        weight="semibold"
        className={onBack ? 'ms-1.5 flex-1' : 'flex-1'}
      >
        {title}
      </Text>
      {actions}
    </>
  );
}

type ScreenFrameProps = {
  /** The children of the header row, usually a ScreenHeader. */
  header: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
};

/** A screen whose content scrolls by itself, such as a virtualised list. */
export function ScreenFrame({ header, children, footer }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const { paddingBottom } = useContentPadding();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-[640px] flex-1 self-center">
        <View className="min-h-[68px] flex-row items-center gap-1 px-4 py-2">{header}</View>
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="gap-2 px-4 pt-3" style={{ paddingBottom }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen whose children scroll in one column. */
export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & { scrollRef?: Ref<ScrollView> }) {
  const contentPadding = useContentPadding();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...contentPadding, flexGrow: 1, gap: 12 }}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
