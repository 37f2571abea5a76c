import { yupResolver } from '@hookform/resolvers/yup';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ASCII_KEYBOARD } from '../../components/keyboardTypes';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useScreenForm } from '../../hooks/useScreenState';
import { useMileageLookup } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { useIsOnline } from '../../stores/connectivity';
import { mileageLookupSchema } from '../../utils/mileageLookupSchema';
import { VehicleHeader } from '../shared/vehicles/VehicleHeader';
import { Readings } from './Readings';

const EMPTY_VALUES = { plate: '', manufactureMonth: '' };

export function MileageLookupScreen() {
  const form = useScreenForm('car', { resolver: yupResolver(mileageLookupSchema), defaultValues: EMPTY_VALUES });
  const lookup = useMileageLookup();

  function lookUpCar(car) {
    if (!lookup.isPending) {
      Keyboard.dismiss();
      lookup.mutate(car);
    }
  }

  function resetLookup() {
    form.reset(EMPTY_VALUES);
    lookup.reset();
  }

  return (
    <Screen>
      {lookup.isSuccess ? (
        <LookupResult car={lookup.variables} result={lookup.data} onReset={resetLookup} />
      ) : (
        <LookupForm form={form} lookup={lookup} onSubmit={lookUpCar} />
      )}
    </Screen>
  );
}

function LookupForm({ form, lookup, onSubmit }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <>
      <ScrollContent>
        <Text color="muted">{t('mileage.lookup.intro')}</Text>
        <TextField
          control={form.control}
          name="plate"
          label={t('common.plate')}
          placeholder="ABC-1234"
          onChange={lookup.reset}
          keyboardType={ASCII_KEYBOARD}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('manufactureMonth')}
        />
        <TextField
          control={form.control}
          name="manufactureMonth"
          label={t('mileage.lookup.month')}
          hint={t('mileage.lookup.monthHint')}
          placeholder="201803"
          onChange={lookup.reset}
          keyboardType="number-pad"
          returnKeyType="search"
          onSubmitEditing={submitForm}
        />
        <Banner
          icon="document-text-outline"
          title={t('mileage.lookup.monthSource.title')}
          message={t('mileage.lookup.monthSource.message')}
        />
      </ScrollContent>
      <Footer>
        {lookup.isError && <LookupError error={lookup.error} />}
        <Button
          label={t(isOnline ? 'mileage.lookup.submit' : 'mileage.lookup.connectToCheck')}
          isDisabled={!isOnline}
          isLoading={lookup.isPending}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}

function LookupError({ error }) {
  const { t, describeError } = useLocale();
  const message = t(`mileage.lookup.errors.${error.code}`, { defaultValue: describeError(error) });
  useScreenReaderMessage(message);
  return <Banner tone="danger" message={message} />;
}

function LookupResult({ car, result: { readings, nextInspection }, onReset }) {
  const { t, formatLongDate } = useLocale();
  return (
    <>
      <ScrollContent>
        <VehicleHeader vehicle={{ ...car, kind: 'car', plate: readings[0]?.plate ?? car.plate }} />
        <Readings readings={readings} anomalyAdvice={t('mileage.lookup.anomalyAdvice')} />
        <ListCard>
          <ListRow
            icon={SCREEN_ICONS.InspectionBooking}
            title={t('vehicles.inspection.title')}
            subtitle={nextInspection ? formatLongDate(nextInspection) : t('vehicles.inspection.noDate')}
          />
        </ListCard>
        {readings.length > 0 && (
          <Text variant="small" color="muted" className="text-center">
            {t('mileage.lookup.odometerAdvice')}
          </Text>
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('mileage.lookup.title')} variant="secondary" onPress={onReset} />
      </Footer>
    </>
  );
}
