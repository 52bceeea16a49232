import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ButtonProps } from 'src/components/Button';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useAppDispatch } from 'src/hooks/redux';
import { playSuccessHaptic } from 'src/services/haptics';
import { useTheme } from 'src/theme/theme';

import { addPasskey } from './passkeyThunks';

export function useAddPasskeyButton(): ButtonProps {
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const [isAdding, setIsAdding] = useState(false);

  async function startAdding(): Promise<void> {
    setIsAdding(true);
    const passkey = await dispatch(addPasskey(scheme)).catch(showErrorToast);
    setIsAdding(false);
    if (!passkey) return;
    playSuccessHaptic();
    showToast({ message: 'Passkey added' });
  }

  return { label: 'Add a passkey', icon: Plus, isLoading: isAdding, onPress: startAdding };
}
