import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useLocale } from '../../locales/useLocale';

/** Names the request's `type` in the header, once it is known. */
export function useRequestTitle(type) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const title = t(type ? `requests.types.${type}.name` : 'requests.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
