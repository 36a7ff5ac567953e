import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { PickedFile } from '../../services/Files';
import { useServices } from '../../services/ServicesContext';

/** iOS cannot present the picker while the modal screen is still sliding in. */
const INITIAL_DELAY_MS = Platform.OS === 'ios' ? 600 : 0;

/** Opens the system's file picker on mount, and again on each `mutate`. */
export function useFilePicker(
  onPick: (file: PickedFile) => void,
): UseMutationResult<PickedFile | null, Error, void> {
  const { files } = useServices();
  const picker = useMutation({
    mutationFn: () => files.pickFile(),
    onSuccess: file => {
      if (file !== null) {
        onPick(file);
      }
    },
  });

  const { isIdle, mutate } = picker;
  useEffect(() => {
    if (!isIdle) {
      return undefined;
    }
    const timer = setTimeout(() => mutate(), INITIAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, mutate]);

  return picker;
}
