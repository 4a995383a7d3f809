import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useIsLocked } from './Cover';
import { NoticeView } from './Notice';

const SHOWN_FOR_MS = 4000;

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const isLocked = useIsLocked();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const show = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    []
  );

  useEffect(() => {
    if (!toast || isLocked) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [isLocked, toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Floating style={{ top, boxShadow: '0 8px 24px rgba(15, 23, 42, 0.2)' }}>
          <NoticeView {...toast} />
        </Floating>
      )}
    </ToastContext>
  );
}

const Floating = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  margin: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  pointer-events: none;
`;
