import { setStringAsync } from 'expo-clipboard';
import { noticeRaised } from '../reducers/notice';
import { useAppDispatch } from './useStore';

/** Puts text on the clipboard, and says whether that worked. */
export function useCopy(): (text: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    dispatch(
      noticeRaised(
        isCopied ? { text: 'Copied.', tone: 'success' } : { text: 'Could not copy.', tone: 'error' },
      ),
    );
  };
}
