import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useScreenStateStore } from '../stores/screenStateStore';

// An expired session unmounts a protected screen but keeps its route. These hooks hold their values by route, so the
// same person continues where they were. `name` must be unique within the screen.

const useStateKey = (name) => `${useRoute().key}:${name}`;

const storeValue = (stateKey, value) => useScreenStateStore.setState({ [stateKey]: value });

/** `useState` for what the user chooses or types. Its setter takes no updater function. */
export function useScreenState(name, initialValue) {
  const stateKey = useStateKey(name);
  const value = useScreenStateStore((state) => state[stateKey]) ?? initialValue;
  return [value, (newValue) => storeValue(stateKey, newValue)];
}

/** `useForm`, where the values that were last typed replace `defaultValues`. */
export function useScreenForm(name, { defaultValues, ...formOptions }) {
  const stateKey = useStateKey(name);
  const form = useForm({ ...formOptions, defaultValues: useScreenStateStore.getState()[stateKey] ?? defaultValues });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValue(stateKey, values) }),
    [subscribe, stateKey],
  );
  return form;
}
