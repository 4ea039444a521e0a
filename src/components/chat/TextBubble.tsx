import { clsx } from 'clsx';
import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';
import { Text } from '@/components/core/Text';
import { SHADOWS } from '@/constants/theme';
import { splitLinks } from '@/utils/links';
import { showToast } from '@/utils/toast';

const COPY_ACTION = 'copy';

interface TextBubbleProps {
  body: string;
  isOwn: boolean;
  onPress?: () => void;
}

export function TextBubble({ body, isOwn, onPress }: TextBubbleProps): ReactNode {
  const { t } = useTranslation();
  const color = isOwn ? 'onPrimary' : 'text';
  const segments = splitLinks(body);
  // A screen reader treats the bubble as one element, so each link is also one of its actions.
  const linkActions = segments.flatMap(({ text, url }) => (url ? [{ name: url, label: text }] : []));

  async function copyText(): Promise<void> {
    await setStringAsync(body);
    void selectionAsync();
    showToast('success', t('chat.copied'));
  }

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast('error', t('chat.linkFailed')));
  }

  return (
    <Pressable
      onPress={onPress}
      onLongPress={copyText}
      accessibilityActions={[{ name: COPY_ACTION, label: t('chat.copy') }, ...linkActions]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === COPY_ACTION ? copyText() : openLink(actionName)
      }
      className={clsx(
        'max-w-[82%] rounded-t-card px-3.5 py-2 active:opacity-80',
        isOwn ? 'rounded-bl-card rounded-br-md bg-primary' : 'rounded-bl-md rounded-br-card bg-surface',
      )}
      style={isOwn ? undefined : SHADOWS.card}
    >
      <Text color={color}>
        {segments.map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color={isOwn ? color : 'primary'}
              className="underline"
              onPress={() => openLink(url)}
              onLongPress={copyText}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Pressable>
  );
}
