import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/lib/services';
import { TRANSITION_MS } from '@/lib/theme/motion';
import { useColors } from '@/lib/theme/use-colors';

import { IconButton } from './IconButton';
import { useRegisterSheet } from './SheetProvider';
import { Text } from './Text';

const TOP_CLEARANCE = 24;

// The library's default labels are English; the close button serves screen readers instead.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function Handle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-border" />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        { backgroundColor: colors.background, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
        // In dark mode the backdrop alone does not separate the sheet from the screen.
        { borderColor: colors.border, borderWidth: 1, borderBottomWidth: 0 },
      ]}
    />
  );
}

type SheetProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Called after the sheet has slid away; the parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useRegisterSheet();

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const unsubscribe = backButton.subscribe(() => modalRef.current?.dismiss());
    return () => {
      isMountedRef.current = false;
      unsubscribe();
    };
  }, [backButton]);

  // An unmounted sheet still slides away, and must not close the one that replaced it.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + TOP_CLEARANCE}
      animationConfigs={{ duration: TRANSITION_MS }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-[640px] gap-3 self-center px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            {leading}
            <View className="flex-1">
              <Text role="heading" size="header" weight="semibold">
                {title}
              </Text>
              {subtitle ? (
                <Text size="small" color="mutedForeground">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={() => modalRef.current?.dismiss()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
