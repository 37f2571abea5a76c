import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { WEBSITE_URL } from '../../utils/contacts';
import { memberFormSchema } from '../../utils/credentialSchemas';

export function useMemberForm() {
  return useForm({ resolver: yupResolver(memberFormSchema), defaultValues: { username: '', password: '' } });
}

/** @returns {import('../../services/api-types').components['schemas']['MemberCredentials']} */
export function buildMemberCredentials({ username, password }) {
  return { mode: 'member', username, password };
}

export function MemberFields({ form, onSubmit }) {
  const { t } = useLocale();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View className="gap-1">
      <TextField
        control={form.control}
        name="username"
        label={t('signIn.username')}
        placeholder={t('signIn.usernamePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        labelAction={
          <TextButton
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <TextButton label={t('signIn.accountHelp')} className="self-start" onPress={() => openExternalUrl(WEBSITE_URL)} />
    </View>
  );
}
