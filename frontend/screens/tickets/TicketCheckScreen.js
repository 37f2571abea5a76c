import { yupResolver } from '@hookform/resolvers/yup';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useScreenForm } from '../../hooks/useScreenState';
import { useLocale } from '../../locales/useLocale';
import { listTicketNoCandidates, ticketCheckSchema } from '../../utils/ticketNumbers';
import { ScamSigns, TicketCheckResult } from './TicketCheckResult';

/** The submitted text is the route parameter `text`, so that it survives an expired session. */
export function TicketCheckScreen({ navigation, route }) {
  const { t } = useLocale();
  const submittedText = route.params?.text;
  const form = useScreenForm('ticketNo', {
    resolver: yupResolver(ticketCheckSchema),
    defaultValues: { text: submittedText ?? '' },
  });
  const isSubmitted = useWatch({ control: form.control, name: 'text' }).trim() === submittedText;

  const submitForm = form.handleSubmit(({ text }) => {
    Keyboard.dismiss();
    navigation.setParams({ text });
  });

  return (
    <Screen>
      <ScrollContent>
        <Text color="muted">{t('ticketSearch.check.intro')}</Text>
        <TextField
          control={form.control}
          name="text"
          label={t('ticketSearch.check.label')}
          placeholder={t('ticketSearch.check.placeholder')}
          hint={t('ticketSearch.check.hint')}
          keyboardType={ASCII_KEYBOARD}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={submitForm}
        />
        {isSubmitted ? <TicketCheckResult ticketNos={listTicketNoCandidates(submittedText)} /> : <ScamSigns />}
      </ScrollContent>
      {!isSubmitted && (
        <Footer>
          <Button label={t('ticketSearch.check.submit')} onPress={submitForm} />
        </Footer>
      )}
    </Screen>
  );
}
