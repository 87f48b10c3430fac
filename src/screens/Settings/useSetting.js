import { useActions, useAppStore } from '../../store/useAppStore';

/** Returns `[value, setValue]` for the stored setting `name`. */
export function useSetting(name) {
  const value = useAppStore((state) => state.settings[name]);
  const { changeSetting } = useActions();
  return [value, (newValue) => changeSetting(name, newValue)];
}
