import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ModalOverlays } from './ModalOverlays';

type AppModalProps = { title: string; onClose(): void; children: ReactNode };

/** The modals that were opened inside another, by id, topmost last. */
type NestedModals = ReadonlyMap<string, AppModalProps>;

const NestedModalsContext = createContext<Dispatch<SetStateAction<NestedModals>> | null>(null);

function ModalStack(baseModal: AppModalProps): ReactElement {
  const [nestedModals, setNestedModals] = useState<NestedModals>(new Map());
  const entries = [['base', baseModal] as const, ...nestedModals];
  const topModal = [...nestedModals.values()].pop() ?? baseModal;

  // A browser needs a `Modal` for each, which traps and restores the keyboard focus. A phone shares
  // one, because iOS leaves the outer of two nested modals on screen when both unmount together.
  return (
    <NestedModalsContext value={setNestedModals}>
      {Platform.OS === 'web' ? (
        entries.map(([id, modal]) => (
          <Modal
            key={id}
            transparent
            aria-label={modal.title}
            aria-hidden={modal !== topModal}
            onRequestClose={modal.onClose}
          >
            {modal.children}
            <ModalOverlays />
          </Modal>
        ))
      ) : (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={topModal.onClose}
        >
          <SafeAreaProvider>
            {entries.map(([id, modal]) => (
              <View
                key={id}
                collapsable={false}
                aria-hidden={modal !== topModal}
                style={StyleSheet.absoluteFill}
              >
                {modal.children}
              </View>
            ))}
            <ModalOverlays />
          </SafeAreaProvider>
        </Modal>
      )}
    </NestedModalsContext>
  );
}

/** A portal: the enclosing `ModalStack` renders `modal`. */
function NestedModal(modal: AppModalProps): null {
  const id = useId();
  const setNestedModals = useContext(NestedModalsContext);

  useLayoutEffect(
    () => setNestedModals?.(modals => new Map(modals).set(id, modal)),
    [setNestedModals, id, modal],
  );
  useLayoutEffect(
    () => () => setNestedModals?.(modals => new Map([...modals].filter(([key]) => key !== id))),
    [setNestedModals, id],
  );
  return null;
}

/** Unlike `useIsFocused`, it lets a screen that is already covered open a modal, to confirm its removal. */
function useHasScreenLostFocus(): boolean {
  const navigation = useContext(NavigationContext);
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setHasLostFocus(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setHasLostFocus(false)), [navigation]);
  return hasLostFocus;
}

/** Open while it is mounted, except while another screen, such as an active SOS, covers its own. */
export function AppModal(props: AppModalProps): ReactElement | null {
  const isNested = useContext(NestedModalsContext) !== null;
  if (useHasScreenLostFocus()) return null;
  return isNested ? <NestedModal {...props} /> : <ModalStack {...props} />;
}
