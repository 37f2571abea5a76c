import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../locales/useLocale';
import { convertBirthDate, maskBirthDate, parseBirthDate } from '../../utils/birthDate';
import { guestFormSchema } from '../../utils/credentialSchemas';
import { maskNationalId } from '../../utils/nationalId';

export function useGuestForm() {
  const { locale } = useLocale();
  return useForm({
    resolver: yupResolver(guestFormSchema),
    defaultValues: { nationalId: '', birthDateText: '', calendar: locale === 'zh' ? 'roc' : 'western' },
  });
}

/** @returns {import('../../services/api-types').components['schemas']['GuestCredentials']} */
export function buildGuestCredentials({ nationalId, birthDateText, calendar }) {
  return { mode: 'id_birthday', nationalId, birthDate: parseBirthDate(birthDateText, calendar) };
}

export function GuestFields({ form, onSubmit }) {
  const { t, formatLongDate } = useLocale();
  const [calendar, birthDateText] = useWatch({ control: form.control, name: ['calendar', 'birthDateText'] });
  const birthDate = parseBirthDate(birthDateText, calendar);

  function switchCalendar() {
    const nextCalendar = calendar === 'roc' ? 'western' : 'roc';
    form.setValue('calendar', nextCalendar);
    form.setValue('birthDateText', convertBirthDate(birthDateText, calendar, nextCalendar));
    form.clearErrors('birthDateText');
  }

  return (
    <View className="gap-1">
      <TextField
        control={form.control}
        name="nationalId"
        label={t('signIn.nationalId')}
        placeholder={t('signIn.nationalIdPlaceholder')}
        mask={maskNationalId}
        keyboardType={ASCII_KEYBOARD}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthDateText')}
      />
      <TextField
        control={form.control}
        name="birthDateText"
        label={t(`signIn.calendars.${calendar}.label`)}
        labelAction={<TextButton label={t(`signIn.calendars.${calendar}.switch`)} onPress={switchCalendar} />}
        placeholder={t(`signIn.calendars.${calendar}.placeholder`)}
        hint={birthDate && t('signIn.parsedBirthDate', { date: formatLongDate(birthDate) })}
        mask={(text) => maskBirthDate(text, calendar)}
        keyboardType="number-pad"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
