import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The IDs of the visible sheets and dialogs, the topmost last. */
type OverlayStack = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack | null>(null);

export function OverlayStackProvider({ children }: { children: ReactNode }): ReactElement {
  const overlayStack = useState<string[]>([]);
  return <OverlayStackContext value={overlayStack}>{children}</OverlayStackContext>;
}

function useOverlayStack(): OverlayStack {
  const overlayStack = use(OverlayStackContext);
  if (!overlayStack) throw new Error('A sheet or dialog must be rendered inside UiProvider');
  return overlayStack;
}

/** `accessibilityViewIsModal` cannot replace this: Android lacks it, and a portal has no siblings for it to hide. */
function getScreenReaderProps(isCovered: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // Otherwise each change would flatten or unflatten the view, which detaches its native children.
    collapsable: false,
  };
}

/** Keeps the caller on the stack while `isVisible`. Returns the props that hide it below a later overlay. */
export function useOverlayLayer(isVisible: boolean): ViewProps {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useOverlayStack();

  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isVisible, overlayId, setOverlayIds]);

  return getScreenReaderProps(overlayIds.at(-1) !== overlayId);
}

/** Hides `children` from screen readers while a sheet or dialog covers them. */
export function BaseLayer({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds] = useOverlayStack();
  return (
    <View style={styles.fill} {...getScreenReaderProps(overlayIds.length > 0)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
