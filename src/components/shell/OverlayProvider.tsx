import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SetOverlayCountContext } from '@/components/core/overlay-context';

/** Renders the sheets of `children` above them, and `overlay` above the sheets. */
export function OverlayProvider({
  overlay,
  children,
}: {
  overlay: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <BottomSheetModalProvider>
        {/* TalkBack ignores `aria-modal`, and VoiceOver applies it only to an overlay's siblings. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      {overlay}
    </SetOverlayCountContext>
  );
}
