import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { IconButton } from './Button';
import { Direction } from './Direction';
import { Row } from './Layout';
import { RevealContext } from './ProblemScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Given by a closed screen that is still mounted. An overlay is drawn outside its screen, so it would stay on show. */
export const UnmountClosedScreenContext = createContext<(() => void) | null>(null);

const IOS_FADE_MS = 450;
let openCount = 0;
let lastClosedAt = 0;

const fadeLeftMs = () => Math.min(IOS_FADE_MS, lastClosedAt + IOS_FADE_MS - Date.now());

/** iOS drops a modal that is presented while the last one is still fading, so there the next one waits its turn. */
function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(
    () => Platform.OS !== 'ios' || (openCount === 0 && fadeLeftMs() <= 0),
  );
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    openCount++;
    const timer = setTimeout(() => setIsPresentable(true), fadeLeftMs());
    return () => {
      clearTimeout(timer);
      openCount--;
      lastClosedAt = Date.now();
    };
  }, []);
  return isPresentable;
}

/** A layer over the dimmed app. Render it only while it is open. */
export function Overlay({ title, onClose, children, style }: OverlayProps & { style: StyleProp<ViewStyle> }) {
  const unmountClosedScreen = useContext(UnmountClosedScreenContext);
  useLayoutEffect(() => unmountClosedScreen?.(), [unmountClosedScreen]);
  return (
    <Modal
      transparent
      visible={useIsPresentable()}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Direction>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
          <Touchable
            role="none"
            activeColor="transparent"
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {/* A field in here is no part of the screen's scrolling content. */}
          <RevealContext value={null}>{children}</RevealContext>
        </KeyboardAvoidingView>
      </Direction>
    </Modal>
  );
}

/** Rises from the bottom on phones, and stands in the middle elsewhere. */
export function Sheet({ title, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      title={title}
      onClose={onClose}
      style={{ alignItems: 'center', justifyContent: isPhone ? 'flex-end' : 'center' }}
    >
      <View style={[styles.sheet, isPhone ? { paddingBottom: bottom } : styles.floating]}>
        {isPhone && <View style={styles.handle} />}
        <Row style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxHeight: '90%',
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  floating: { maxWidth: 520, borderRadius: radii.lg },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.fieldLine,
  },
  header: { justifyContent: 'space-between', paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
