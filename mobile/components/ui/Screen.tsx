import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { removeWebSplash } from '@/lib/splash';
import { IconButton } from './IconButton';
import { OfflineBanner, SandboxLabel } from './StatusStrips';
import { Text } from './Text';

interface ScreenProps {
  /** Without a title or `header`, the screen has no header. */
  title?: string;
  /** Replaces the title. */
  header?: ReactNode;
  /** A tab has a large title and no back button, and the tab bar keeps it off the home bar. */
  isTab?: boolean;
  /** Replaces going back; `null` hides the button. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
  /** Stays under the content and above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** Turn it off around a list that scrolls itself. The content then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Back, or home when the screen was opened by its address. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({
  title,
  header,
  isTab,
  onBack = isTab ? null : goBack,
  actions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => removeWebSplash(), []);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="bg-card" style={{ paddingTop: insets.top }}>
        <SandboxLabel />
        {!!(title ?? header) && (
          <View
            className={`min-h-14 flex-row items-center border-b border-hairline pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}
          >
            {onBack && <IconButton icon="chevron-back" label={t('ui.back')} onPress={onBack} />}
            <View className="flex-1">
              {header ?? (
                <Text
                  role="heading"
                  aria-level={1}
                  variant={isTab ? 'title' : 'heading'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </View>
        )}
        <OfflineBanner />
      </View>
      <View className="flex-1 bg-page" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-4 p-4"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && <View className="gap-2 border-t border-hairline px-4 py-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
