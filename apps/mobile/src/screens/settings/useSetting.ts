import { changeSettings } from '@/application/changeSettings';
import type { Settings } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';

/** Returns the setting `key`, and the function that saves it and returns whether it succeeded. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const runOperation = useOperation();
  const value = useAppState((state) => state.settings[key]);
  const saveValue = (newValue: Settings[Key]) => runOperation(changeSettings, { [key]: newValue });
  return [value, saveValue] as const;
}
